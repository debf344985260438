import { View } from 'react-native';
import { defineStyles, RADII, SPACING } from '../theme';
import AppText from './AppText';

/** A count on the corner of its parent, whose accessible name must include it. */
export default function Badge({ count }: { count: number }) {
  const styles = useStyles();
  return count > 0 ? (
    <View aria-hidden style={styles.badge}>
      <AppText variant="caption" color="onError" isCentered>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  ) : null;
}

const useStyles = defineStyles(palette => ({
  badge: {
    position: 'absolute',
    top: SPACING.xs,
    left: '55%',
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.chip,
    backgroundColor: palette.error,
  },
}));

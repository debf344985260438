import { useLinkProps, StackActions } from '@react-navigation/native';
import { View } from 'react-native';
import AppIcon, { type AppIconName } from '../components/AppIcon';
import AppText from '../components/AppText';
import { useCardStyles } from '../components/cardStyles';
import Touchable from '../components/Touchable';
import type { StackRoutes } from '../navigation/types';
import { defineStyles, RADII, SPACING } from '../theme';

interface StarterCardProps {
  icon: AppIconName;
  title: string;
  summary: string;
  caption?: string;
  params: StackRoutes['TemplateBuilder'];
}

/** Replaces the current screen with the builder, so that Back from there leads to Home. */
export default function StarterCard({
  icon,
  title,
  summary,
  caption,
  params,
}: StarterCardProps) {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const builderLink = useLinkProps({
    screen: 'TemplateBuilder',
    params,
    action: StackActions.replace('TemplateBuilder', params),
  });
  return (
    <Touchable {...builderLink} style={[cardStyles.card, styles.card]}>
      <View style={styles.icon}>
        <AppIcon name={icon} color="onPrimaryContainer" />
      </View>
      <View style={styles.text}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="hint" color="onSurfaceVariant">
          {summary}
        </AppText>
        {!!caption && (
          <AppText variant="label" color="primary">
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(palette => ({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  icon: {
    padding: 12,
    borderRadius: RADII.input,
    backgroundColor: palette.primaryContainer,
  },
  text: { flex: 1, gap: SPACING.xs },
}));

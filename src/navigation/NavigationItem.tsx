import { View } from 'react-native';
import AppIcon, { type AppIconName } from '../components/AppIcon';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Touchable, { type TouchableProps } from '../components/Touchable';
import { defineStyles, RADII, SPACING } from '../theme';

interface NavigationItemProps extends TouchableProps {
  icon: AppIconName;
  label: string;
  isActive: boolean;
  badgeCount?: number;
}

/** A destination in the tab bar or the rail. */
export default function NavigationItem({
  icon,
  label,
  isActive,
  badgeCount = 0,
  style,
  ...touchableProps
}: NavigationItemProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-current={isActive ? 'page' : undefined}
      {...touchableProps}
      style={[styles.item, style]}
    >
      <View style={[styles.indicator, isActive && styles.activeIndicator]}>
        <AppIcon
          name={icon}
          color={isActive ? 'onPrimaryContainer' : 'onSurfaceVariant'}
        />
      </View>
      <AppText
        variant="label"
        color={isActive ? 'onSurface' : 'onSurfaceVariant'}
      >
        {label}
      </AppText>
      <Badge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = defineStyles(palette => ({
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.input,
  },
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  activeIndicator: { backgroundColor: palette.primaryContainer },
}));

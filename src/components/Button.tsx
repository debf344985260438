import { ActivityIndicator } from 'react-native';
import {
  defineStyles,
  RADII,
  SIZES,
  SPACING,
  usePalette,
  type ColorRole,
} from '../theme';
import AppIcon, { type AppIconName } from './AppIcon';
import AppText from './AppText';
import Touchable, { type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  tonal: 'onPrimaryContainer',
  outlined: 'primary',
  text: 'primary',
  destructive: 'onError',
  destructiveText: 'error',
} satisfies Record<string, ColorRole>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: AppIconName;
  isLarge?: boolean;
  /** Shows a spinner and ignores presses, while the button keeps its focus. */
  isLoading?: boolean;
}

export default function Button({
  label,
  variant = 'filled',
  icon,
  isLarge,
  isLoading,
  onPress,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      {...touchableProps}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        icon && <AppIcon name={icon} color={color} size={20} />
      )}
      <AppText variant="strong" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles(palette => ({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.dialog,
  },
  large: { minHeight: SIZES.control, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.primary },
  tonal: { backgroundColor: palette.primaryContainer },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  text: { paddingHorizontal: SPACING.md },
  destructive: { backgroundColor: palette.error },
  destructiveText: { paddingHorizontal: SPACING.md },
}));

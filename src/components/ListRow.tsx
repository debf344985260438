import { View } from 'react-native';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import AppIcon, { type AppIconName } from './AppIcon';
import AppText from './AppText';
import Touchable, { type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  icon?: AppIconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  isSelected?: boolean;
}

/** A pressable row; `children` are shown at its end. */
export default function ListRow({
  icon,
  title,
  subtitle,
  isDestructive,
  isSelected,
  style,
  children,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-current={isSelected || undefined}
      {...touchableProps}
      style={[styles.row, isSelected && styles.selectedRow, style]}
    >
      {icon && (
        <AppIcon name={icon} color={isDestructive ? 'error' : 'primary'} />
      )}
      <View style={styles.text}>
        <AppText
          variant={isSelected ? 'strong' : 'body'}
          color={isDestructive ? 'error' : 'onSurface'}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="hint" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = defineStyles(palette => ({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
    borderRadius: RADII.input,
    backgroundColor: palette.surface,
  },
  selectedRow: { backgroundColor: palette.primaryContainer },
  text: { flex: 1 },
}));

import { View } from 'react-native';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import AppText from './AppText';
import SelectionControl from './SelectionControl';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export default function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <SelectionControl
      role="switch"
      label={label}
      isChecked={value}
      onToggle={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText aria-hidden>{label}</AppText>
        {!!hint && (
          <AppText variant="hint" color="onSurfaceVariant">
            {hint}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={value ? styles.checkedThumb : styles.thumb} />
      </View>
    </SelectionControl>
  );
}

const useStyles = defineStyles(palette => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.chip,
  },
  text: { flex: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.surfaceVariant,
  },
  checkedTrack: {
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 6,
    borderRadius: 8,
    backgroundColor: palette.outline,
  },
  checkedThumb: {
    width: 24,
    height: 24,
    marginLeft: 22,
    borderRadius: 12,
    backgroundColor: palette.onPrimary,
  },
}));

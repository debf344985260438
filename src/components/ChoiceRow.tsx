import { getTextDirection } from '@inkfield/core';
import { View } from 'react-native';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import SelectionControl, {
  type SelectionControlProps,
} from './SelectionControl';

interface ChoiceRowProps extends Omit<
  SelectionControlProps,
  'style' | 'children'
> {
  role: 'radio' | 'checkbox';
}

export default function ChoiceRow(props: ChoiceRowProps) {
  const { role, label, isChecked } = props;
  const styles = useStyles();
  const checkedStyle =
    role === 'radio' ? styles.checkedRadio : styles.checkedCheckbox;
  return (
    <SelectionControl
      {...props}
      style={[
        styles.row,
        getTextDirection(label) === 'rtl' && styles.reversedRow,
        isChecked && styles.checkedRow,
      ]}
    >
      <View style={[styles.indicator, styles[role], isChecked && checkedStyle]}>
        {isChecked && role === 'checkbox' && (
          <AppIcon name="check" color="onPrimary" size={16} />
        )}
      </View>
      <AppText
        aria-hidden
        color={isChecked ? 'onPrimaryContainer' : 'onSurface'}
        style={styles.label}
      >
        {label}
      </AppText>
    </SelectionControl>
  );
}

const useStyles = defineStyles(palette => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
  },
  reversedRow: { flexDirection: 'row-reverse' },
  checkedRow: { backgroundColor: palette.primaryContainer },
  indicator: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: palette.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  radio: { borderRadius: 11 },
  checkbox: { borderRadius: 6 },
  checkedRadio: { borderWidth: 7, borderColor: palette.primary },
  checkedCheckbox: {
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
  label: { flex: 1 },
}));

import { useId } from 'react';
import { View } from 'react-native';
import SelectionControl from '../components/SelectionControl';
import { defineStyles, SIZES, SPACING } from '../theme';

/** Saturated, unlike the theme's colours, so that a line stands out on any photo. */
export const PEN_COLORS = {
  Red: '#F5222D',
  Yellow: '#FFD60A',
  Blue: '#1677FF',
};

interface PenPickerProps {
  color: string;
  onChange: (color: string) => void;
}

export default function PenPicker({ color, onChange }: PenPickerProps) {
  const styles = useStyles();
  const groupId = useId();
  return (
    <View role="radiogroup" aria-label="Pen colour" style={styles.group}>
      {Object.entries(PEN_COLORS).map(([name, penColor]) => (
        <SelectionControl
          key={name}
          role="radio"
          groupName={groupId}
          label={name}
          isChecked={penColor === color}
          onToggle={() => onChange(penColor)}
          style={[styles.option, penColor === color && styles.checkedOption]}
        >
          <View style={[styles.swatch, { backgroundColor: penColor }]} />
        </SelectionControl>
      ))}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  group: { flexDirection: 'row', marginRight: SPACING.sm },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: SPACING.sm,
    borderRadius: SIZES.touchTarget / 2,
  },
  checkedOption: {
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: palette.onSurface,
  },
  swatch: { flex: 1, borderRadius: SIZES.touchTarget / 2 },
}));

import { useId } from 'react';
import { View } from 'react-native';
import { defineStyles, RADII, SIZES, SPACING } from '../theme';
import AppText from './AppText';
import SelectionControl from './SelectionControl';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const groupId = useId();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <SelectionControl
            key={option.value}
            role="radio"
            groupName={groupId}
            label={option.label}
            isChecked={isChecked}
            onToggle={() => onChange(option.value)}
            style={[styles.segment, isChecked && styles.checkedSegment]}
          >
            <AppText
              aria-hidden
              isCentered
              variant={isChecked ? 'strong' : 'body'}
              color={isChecked ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            >
              {option.label}
            </AppText>
          </SelectionControl>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  group: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.dialog,
    backgroundColor: palette.surfaceVariant,
  },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.panel,
  },
  checkedSegment: {
    borderWidth: 1,
    borderColor: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
}));

import type { SyntheticEvent } from 'react';
import { View } from 'react-native';
import type { DateInputProps } from './DateInput';
import { useInputStyles } from './inputStyles';

export default function DateInput({
  label,
  describedBy,
  isInvalid,
  isRequired,
  value,
  onChange,
}: DateInputProps) {
  const styles = useInputStyles();

  const reportValue = ({
    currentTarget,
  }: SyntheticEvent<HTMLInputElement>): void =>
    onChange(currentTarget.value, currentTarget.validity.badInput);

  return (
    <View style={[styles.frame, isInvalid && styles.invalid]}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={label}
        aria-describedby={describedBy}
        aria-invalid={isInvalid}
        required={isRequired}
        value={value}
        onChange={reportValue}
        // Typing part of a date fires no change event.
        onKeyUp={event =>
          /^(\d|Arrow(Up|Down)|Backspace|Delete)$/.test(event.key) &&
          reportValue(event)
        }
      />
    </View>
  );
}

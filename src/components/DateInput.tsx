import { formatCalendarDate, getCalendarDate } from '@inkfield/core';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import AppIcon from './AppIcon';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';
import type { InputAccessibility } from './Field';
import IconButton from './IconButton';
import { useInputStyles } from './inputStyles';
import Touchable from './Touchable';

export interface DateInputProps extends InputAccessibility {
  /** `YYYY-MM-DD`, or '' for no date. */
  value: string;
  /** `isIncomplete` is true, with an empty `value`, for a date that is partly typed in a browser. */
  onChange: (value: string, isIncomplete: boolean) => void;
}

export default function DateInput({
  label,
  isInvalid,
  value,
  onChange,
}: DateInputProps) {
  const inputStyles = useInputStyles();
  const [dialogDate, setDialogDate] = useState<Date | null>(null);
  const valueText = value ? formatCalendarDate(value) : 'Choose a date';

  const selectDate = (date: Date): void => {
    setDialogDate(null);
    onChange(getCalendarDate(date), false);
  };

  const openPicker = (): void => {
    // Local noon exists on every date, unlike midnight at a daylight-saving change.
    const date = value ? new Date(`${value}T12:00:00`) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: date,
        onValueChange: (_event, selectedDate) => selectDate(selectedDate),
      });
    } else {
      setDialogDate(date);
    }
  };

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        onPress={openPicker}
        style={[
          inputStyles.frame,
          styles.row,
          styles.expanded,
          isInvalid && inputStyles.invalid,
        ]}
      >
        <AppText
          color={value ? 'onSurface' : 'onSurfaceVariant'}
          style={styles.expanded}
        >
          {valueText}
        </AppText>
        <AppIcon name="date" size={20} />
      </Touchable>
      {value !== '' && (
        <IconButton
          icon="close"
          label={`Clear ${label}`}
          onPress={() => onChange('', false)}
        />
      )}
      {dialogDate && (
        <Dialog
          title={label}
          onClose={() => setDialogDate(null)}
          actions={
            <Button label="Done" onPress={() => selectDate(dialogDate)} />
          }
        >
          <DateTimePicker
            value={dialogDate}
            mode="date"
            display="inline"
            onValueChange={(_event, date) => setDialogDate(date)}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  expanded: { flex: 1 },
});

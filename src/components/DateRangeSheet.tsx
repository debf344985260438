import { isCalendarDate, type DateRange } from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isSameRange, listPresets } from '../utils/dateRanges';
import Button from './Button';
import DateInput from './DateInput';
import Field from './Field';
import Row from './Row';
import Sheet from './Sheet';

interface DateEntry {
  date: string;
  isIncomplete: boolean;
}

function validateEntry({ date, isIncomplete }: DateEntry): string | null {
  return isIncomplete || (date !== '' && !isCalendarDate(date))
    ? 'Enter a whole date, or leave this empty.'
    : null;
}

interface DateFieldProps {
  label: string;
  entry: DateEntry;
  error: string | null;
  onChange: (entry: DateEntry) => void;
}

function DateField({ label, entry, error, onChange }: DateFieldProps) {
  return (
    <Field label={label} error={error}>
      {accessibility => (
        <DateInput
          {...accessibility}
          value={entry.date}
          onChange={(date, isIncomplete) => onChange({ date, isIncomplete })}
        />
      )}
    </Field>
  );
}

export interface DateRangeFilterProps {
  value: DateRange;
  /** Both keys are always present, so the range can be merged into route params. */
  onChange: (range: DateRange) => void;
}

export default function DateRangeSheet({
  value,
  onChange,
  onClose,
}: DateRangeFilterProps & { onClose: () => void }) {
  const [start, setStart] = useState<DateEntry>({
    date: value.startDate ?? '',
    isIncomplete: false,
  });
  const [end, setEnd] = useState<DateEntry>({
    date: value.endDate ?? '',
    isIncomplete: false,
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const startError = validateEntry(start);
  const endError =
    validateEntry(end) ??
    (end.date && end.date < start.date
      ? 'Choose a date on or after the From date.'
      : null);

  const selectRange = (range: DateRange): void => {
    onClose();
    onChange(range);
  };

  const submitCustomRange = (): void => {
    setIsSubmitted(true);
    if (!startError && !endError) {
      selectRange({
        startDate: start.date || undefined,
        endDate: end.date || undefined,
      });
    }
  };

  return (
    <Sheet
      title="Filter by date"
      onClose={onClose}
      actions={<Button label="Apply" onPress={submitCustomRange} />}
    >
      <Row>
        {listPresets().map(({ label, range }) => (
          <Button
            key={label}
            label={label}
            variant={isSameRange(range, value) ? 'tonal' : 'outlined'}
            icon={isSameRange(range, value) ? 'check' : undefined}
            onPress={() => selectRange(range)}
            style={styles.preset}
          />
        ))}
      </Row>
      <DateField
        label="From"
        entry={start}
        error={isSubmitted ? startError : null}
        onChange={setStart}
      />
      <DateField
        label="To"
        entry={end}
        error={isSubmitted ? endError : null}
        onChange={setEnd}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ preset: { flexGrow: 1 } });

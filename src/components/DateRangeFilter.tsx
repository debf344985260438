import {
  addCalendarDays,
  formatDateRange,
  getCalendarDate,
  isCalendarDate,
  type DateRange,
} from '@inkfield/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from './Button';
import DateInput from './DateInput';
import Field from './Field';
import Row from './Row';
import Sheet from './Sheet';

export const ALL_DATES: DateRange = {
  startDate: undefined,
  endDate: undefined,
};

function listPresets(): { label: string; range: DateRange }[] {
  const today = getCalendarDate(new Date());
  return [
    { label: formatDateRange(ALL_DATES), range: ALL_DATES },
    ...[1, 7, 30, 90].map(dayCount => ({
      label: dayCount === 1 ? 'Today' : `Last ${dayCount} days`,
      range: {
        startDate: addCalendarDays(today, 1 - dayCount),
        endDate: today,
      },
    })),
  ];
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return (
    first.startDate === second.startDate && first.endDate === second.endDate
  );
}

/** Drops the dates that are malformed, as in an edited URL. */
export function parseDateRange({ startDate, endDate }: DateRange): DateRange {
  const parseDate = (text = ''): string | undefined =>
    isCalendarDate(text) ? text : undefined;
  return { startDate: parseDate(startDate), endDate: parseDate(endDate) };
}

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

interface DateRangeFilterProps {
  value: DateRange;
  /** Both keys are always present, so the range can be merged into route params. */
  onChange: (range: DateRange) => void;
}

function DateRangeSheet({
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

/** A button that names the range, and opens presets and a custom range. */
export default function DateRangeFilter({
  value,
  onChange,
}: DateRangeFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const label =
    listPresets().find(({ range }) => isSameRange(range, value))?.label ??
    formatDateRange(value);
  return (
    <>
      <Button
        label={label}
        aria-label={`Filter by date: ${label}`}
        icon="date"
        variant={isSameRange(value, ALL_DATES) ? 'outlined' : 'tonal'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ preset: { flexGrow: 1 } });

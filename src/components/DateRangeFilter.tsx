import { formatDateRange } from '@inkfield/core';
import { useState } from 'react';
import { ALL_DATES, isSameRange, listPresets } from '../utils/dateRanges';
import Button from './Button';
import DateRangeSheet, { type DateRangeFilterProps } from './DateRangeSheet';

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

import { isCalendarDate } from '../calendarDate';
import { formatCalendarDate } from '../format';
import type { QuestionRules } from './rules';

export const dateRules: QuestionRules = {
  valueFields: ['dateValue'],
  settingNames: [],
  conditionOperators: [
    'isAnswered',
    'equals',
    'notEquals',
    'greaterThan',
    'lessThan',
  ],
  summaryKind: 'texts',
  validateValue: ({ dateValue = '' }) =>
    isCalendarDate(dateValue)
      ? null
      : 'Enter a complete date with a four-digit year.',
  formatValue: ({ dateValue = '' }, _settings, displayLocale) => [
    formatCalendarDate(dateValue, displayLocale),
  ],
};

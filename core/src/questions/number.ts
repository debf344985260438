import { formatNumber } from '../format';
import type { QuestionSettings } from '../types/template';
import type { QuestionRules } from './rules';

/** Returns a phrase such as "from 1 to 10", or null if the question has no range. */
export function describeRange({
  minValue,
  maxValue,
}: QuestionSettings): string | null {
  if (minValue === undefined) {
    return maxValue === undefined
      ? null
      : `of at most ${formatNumber(maxValue)}`;
  }
  return maxValue === undefined
    ? `of at least ${formatNumber(minValue)}`
    : `from ${formatNumber(minValue)} to ${formatNumber(maxValue)}`;
}

export const numberRules: QuestionRules = {
  valueFields: ['numberValue'],
  settingNames: ['minValue', 'maxValue'],
  conditionOperators: [
    'equals',
    'notEquals',
    'greaterThan',
    'lessThan',
    'isAnswered',
  ],
  summaryKind: 'statistics',
  validateValue({ numberValue }, settings) {
    if (numberValue === undefined) {
      return 'Enter a number of up to 15 digits, without letters or units.';
    }
    const { minValue = -Infinity, maxValue = Infinity } = settings;
    return numberValue < minValue || numberValue > maxValue
      ? `Enter a number ${describeRange(settings)}.`
      : null;
  },
  formatValue: ({ numberValue = 0 }, _settings, displayLocale) => [
    formatNumber(numberValue, displayLocale),
  ],
};

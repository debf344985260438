import type { QuestionRules } from './rules';

export const DEFAULT_RATING_MAX = 5;

export const ratingRules: QuestionRules = {
  valueFields: ['numberValue'],
  settingNames: ['ratingMax'],
  conditionOperators: [
    'lessThan',
    'greaterThan',
    'equals',
    'notEquals',
    'isAnswered',
  ],
  summaryKind: 'distribution',
  validateValue: ({ numberValue = 0 }, { ratingMax = DEFAULT_RATING_MAX }) =>
    Number.isInteger(numberValue) &&
    numberValue >= 1 &&
    numberValue <= ratingMax
      ? null
      : `Choose a rating from 1 to ${ratingMax}.`,
  formatValue: ({ numberValue }, { ratingMax = DEFAULT_RATING_MAX }) => [
    `${numberValue} of ${ratingMax}`,
  ],
};

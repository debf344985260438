import { LIMITS } from '../limits';
import { validateTextLength } from '../text';
import type { QuestionRules } from './rules';

function createTextRules(maxLength: number): QuestionRules {
  return {
    valueFields: ['textValue'],
    settingNames: [],
    conditionOperators: ['isAnswered', 'equals', 'notEquals', 'includes'],
    summaryKind: 'texts',
    validateValue: ({ textValue }) => validateTextLength(textValue, maxLength),
    formatValue: ({ textValue = '' }) => [textValue],
  };
}

export const shortTextRules = createTextRules(LIMITS.shortTextLength);
export const longTextRules = createTextRules(LIMITS.longTextLength);

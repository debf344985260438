import { LIMITS } from '../limits';
import { validateTextLength } from '../text';
import type { InputValue } from '../types/response';
import type { QuestionSettings } from '../types/template';
import type { QuestionRules } from './rules';

export const OTHER_LABEL = 'Other';

function validateChoices(
  { choiceValues = [], textValue }: InputValue,
  { options = [], allowOther }: QuestionSettings,
): string | null {
  if (
    choiceValues.some(choice => !options.includes(choice)) ||
    (textValue && !allowOther)
  ) {
    return 'Choose from the options listed.';
  }
  if (new Set(choiceValues).size < choiceValues.length) {
    return 'Choose each option at most once.';
  }
  return validateTextLength(textValue, LIMITS.shortTextLength);
}

export const multiChoiceRules: QuestionRules = {
  valueFields: ['choiceValues', 'textValue'],
  settingNames: ['options', 'allowOther'],
  conditionOperators: ['includes', 'notEquals', 'equals', 'isAnswered'],
  summaryKind: 'choices',
  validateValue: validateChoices,
  formatValue: ({ choiceValues = [], textValue }) =>
    textValue
      ? [...choiceValues, `${OTHER_LABEL}: ${textValue}`]
      : choiceValues,
};

export const singleChoiceRules: QuestionRules = {
  ...multiChoiceRules,
  conditionOperators: ['equals', 'notEquals', 'isAnswered'],
  validateValue: (value, settings) =>
    (value.choiceValues?.length ?? 0) + (value.textValue ? 1 : 0) > 1
      ? 'Choose one option.'
      : validateChoices(value, settings),
};

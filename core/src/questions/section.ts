import type { QuestionRules } from './rules';

export const sectionRules: QuestionRules = {
  valueFields: [],
  settingNames: [],
  conditionOperators: [],
  summaryKind: null,
  validateValue: () => 'A section takes no answer.',
  formatValue: () => [],
};

import type { DisplayLocale } from '../format';
import type { MediaKind } from '../types/media';
import type { AnswerValue, InputValue } from '../types/response';
import type { ConditionOperator, QuestionSettings } from '../types/template';

/** How analytics aggregates the answers of a type. `choices` reads the `options` setting, and `distribution` reads `ratingMax`. */
export type SummaryKind =
  'choices' | 'statistics' | 'distribution' | 'texts' | 'thumbnails';

/** Everything that the server, builder, PDF, export and analytics know about a question type. */
export interface QuestionRules {
  /** The fields that an answer may have, the main one first. Empty if the type takes no answer. */
  valueFields: readonly (keyof AnswerValue)[];
  settingNames: readonly (keyof QuestionSettings)[];
  /** The operators of a condition on this type's answer, the default first. */
  conditionOperators: readonly ConditionOperator[];
  summaryKind: SummaryKind | null;
  mediaKinds?: readonly MediaKind[];
  /** Returns the message for an invalid `value`, or null. `value` is normalized and not empty. */
  validateValue(value: InputValue, settings: QuestionSettings): string | null;
  /** Returns the text of `value`, one item per line or list entry. */
  formatValue(
    value: AnswerValue,
    settings: QuestionSettings,
    displayLocale?: DisplayLocale,
  ): string[];
}

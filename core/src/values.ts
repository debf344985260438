import { normalizeText } from './text';
import type { InputValue } from './types/response';

function normalizeValue(value: InputValue): InputValue {
  const { numberValue, choiceValues, dateValue, mediaId } = value;
  const textValue = value.textValue && normalizeText(value.textValue);
  const normalizedValue: InputValue = {};
  if (textValue) normalizedValue.textValue = textValue;
  if (choiceValues?.length)
    normalizedValue.choiceValues = choiceValues.map(normalizeText);
  if (mediaId) normalizedValue.mediaId = mediaId.toLowerCase();
  if (numberValue !== undefined) {
    normalizedValue.numberValue = numberValue;
  } else if (dateValue) {
    normalizedValue.dateValue = dateValue;
  } else if (value.inputText && normalizeText(value.inputText)) {
    normalizedValue.inputText = value.inputText;
  }
  return normalizedValue;
}

/**
 * Returns `values` without their blank fields and empty items. A question is unanswered
 * exactly when the result is empty. `inputText` remains only where it did not parse.
 */
export function normalizeValues(
  values: readonly InputValue[] = [],
): InputValue[] {
  return values
    .map(normalizeValue)
    .filter(value => Object.keys(value).length > 0);
}

export function isAnswered(values: readonly InputValue[] | undefined): boolean {
  return values !== undefined && normalizeValues(values).length > 0;
}

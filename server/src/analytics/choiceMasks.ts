import { QUESTION_RULES, type Answer, type Question } from '@inkfield/core';

// A choice mask is a choice answer as one indexable integer. Bit 0 is "Other", and bits 1 to
// `LIMITS.maxOptionCount` are the options of the answer's template version, in order.
export const OTHER_MASK = 1;

/** Returns 0 if `option` is not one of `options`. */
export function getOptionMask(
  options: readonly string[],
  option: string,
): number {
  const optionIndex = options.indexOf(option);
  return optionIndex < 0 ? 0 : 1 << (optionIndex + 1);
}

/** Returns undefined for the bit of "Other". */
export function getOptionAtBit(
  options: readonly string[],
  bitIndex: number,
): string | undefined {
  return options[bitIndex - 1];
}

/** Returns `answers` with `choiceMask` set on those of choice questions. */
export function addChoiceMasks(
  questions: readonly Question[],
  answers: readonly Answer[],
): (Answer & { choiceMask?: number })[] {
  const optionsByQuestionId = new Map(
    questions
      .filter(({ type }) => QUESTION_RULES[type].summaryKind === 'choices')
      .map(({ id, options }) => [id, options]),
  );
  return answers.map(answer => {
    const options = optionsByQuestionId.get(answer.questionId);
    if (!options) {
      return answer;
    }
    const choiceMask = (answer.choiceValues ?? []).reduce(
      (mask, option) => mask | getOptionMask(options, option),
      answer.textValue ? OTHER_MASK : 0,
    );
    return { ...answer, choiceMask };
  });
}

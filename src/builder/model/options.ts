import type { EditableQuestion } from './editableTemplate';
import { parsePastedList } from './pastedList';

type OptionList = Pick<EditableQuestion, 'options' | 'nextOptionKey'>;

/** Writes `texts` from `startIndex` on, filling the blank options there before it adds any. */
export function insertOptions(
  list: OptionList,
  startIndex: number,
  texts: readonly string[],
): OptionList {
  const options = [...list.options];
  let { nextOptionKey } = list;
  texts.forEach((text, offset) => {
    const index = startIndex + offset;
    const option = options[index];
    if (option?.text === '') {
      options[index] = { ...option, text };
    } else {
      options.splice(index, 0, { key: nextOptionKey++, text });
    }
  });
  return { options, nextOptionKey };
}

export function appendOptions(
  list: OptionList,
  texts: readonly string[],
): OptionList {
  const startIndex = list.options.findLastIndex(({ text }) => text !== '') + 1;
  const newTexts = [...new Set(texts)].filter(text =>
    list.options.every(option => option.text !== text),
  );
  return insertOptions(list, startIndex, newTexts);
}

/** Sets the option at `index` to the first of `texts`, and inserts the others after it. */
export function setOptionTexts(
  { options, nextOptionKey }: OptionList,
  index: number,
  [text = '', ...otherTexts]: readonly string[],
): OptionList {
  const renamedOptions = options.map((option, otherIndex) =>
    otherIndex === index ? { ...option, text } : option,
  );
  return insertOptions(
    { options: renamedOptions, nextOptionKey },
    index + 1,
    otherTexts,
  );
}

export function parseOptionTexts(pastedText: string): string[] {
  return parsePastedList(pastedText).map(({ text }) => text);
}

import { fireEvent, screen } from '@testing-library/react-native';

/** Of several matches, the last is the one in the topmost dialog. */
function getLastMatch<Element>(elements: Element[]): Element {
  return elements.reduce((_previous, element) => element);
}

export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  await fireEvent.changeText(
    getLastMatch(await screen.findAllByLabelText(label)),
    text,
  );
}

export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  await fireEvent.press(
    getLastMatch(await screen.findAllByRole(role, { name })),
  );
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

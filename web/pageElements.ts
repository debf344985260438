export const ROOT_ELEMENT_ID = 'root';

export function getRootElement(): HTMLElement {
  const element = document.getElementById(ROOT_ELEMENT_ID);
  if (!element) {
    throw new Error(`Page has no element with id=${ROOT_ELEMENT_ID}`);
  }
  return element;
}

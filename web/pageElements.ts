export const ROOT_ELEMENT_ID = 'root';
export const PROPS_ELEMENT_ID = 'page-props';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`Page has no element with id=${id}`);
  }
  return element;
}

export function getRootElement(): HTMLElement {
  return getElement(ROOT_ELEMENT_ID);
}

/** Returns the props that the server rendered this page with. */
export function readPageProps<Props>(): Props {
  return JSON.parse(getElement(PROPS_ELEMENT_ID).textContent) as Props;
}

import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope: Scope, name: string | RegExp) {
  return scope.getByRole('heading', { name, exact: true });
}

export function getLink(scope: Scope, name: string | RegExp) {
  return scope.getByRole('link', { name, exact: true });
}

export function getTextbox(scope: Scope, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Screens behind the current one stay in the document. */
export function getVisibleText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true }).first();
}

import type { QuestionElements } from './focusQuestion';

export function focusQuestion({ container }: QuestionElements): void {
  if (!(container instanceof HTMLElement)) {
    return;
  }
  container.querySelector('h2')?.setAttribute('tabindex', '-1');
  container
    .querySelector<HTMLElement>('h2, input, textarea, button')
    ?.focus({ preventScroll: true });
  container.scrollIntoView();
}

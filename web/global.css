html {
  color-scheme: light dark;
  background: var(--background);
  color: var(--onSurface);
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

/* The owner app scrolls inside its screens. */
[data-page='app'] #root {
  height: 100dvh;
}

:root :focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

@media (hover: hover) {
  :is(a, button:enabled, [type='radio'], [type='checkbox']):hover {
    background-image: linear-gradient(var(--stateLayer), var(--stateLayer));
  }
}

/* The transparent input of SelectionControl.web.tsx. */
[type='radio'],
[type='checkbox'] {
  appearance: none;
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border: 0;
  border-radius: inherit;
  background-color: transparent;
  cursor: pointer;
}

/* The input of DateInput.web.tsx, which fills its frame. */
[type='date'] {
  flex: 1;
  min-width: 0;
  margin: 0 -16px;
  padding: 0 16px;
  border: 0;
  border-radius: inherit;
  background: none;
  color: inherit;
  font: inherit;
}

/* A focused input must not scroll in under the toolbar. */
[data-page='fill'] {
  scroll-padding-bottom: 96px;
}

/* The browser skips style and layout for questions that are out of view, from the third group on. */
.question-group:nth-child(n + 4) {
  content-visibility: auto;
  contain-intrinsic-height: auto 720px;
}

/* The margins cancel the padding of PageLayout. */
.form-toolbar {
  position: sticky;
  bottom: 0;
  margin: 0 -16px -32px;
}

/* The gesture handler of the builder sets an inline `touch-action: none`, which blocks touch scrolling. */
#question-list {
  touch-action: pan-y pinch-zoom !important;
}

@media print {
  html {
    color-scheme: light;
    background: none;
  }
}

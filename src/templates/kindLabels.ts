import type { TemplateKind } from '@inkfield/core';

export const KIND_LABELS: Record<TemplateKind, string> = {
  form: 'Form',
  survey: 'Survey',
};

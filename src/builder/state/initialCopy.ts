import type { Template, TemplateKind } from '@inkfield/core';
import { convertToEditable } from '../model/conversion';
import { STARTERS } from '../starters';
import type { WorkingCopy } from './workingCopy';

export function copySavedTemplate(savedTemplate: Template): WorkingCopy {
  const { template, questionIds } = convertToEditable(savedTemplate);
  const { id: templateId, version } = savedTemplate;
  return { template, base: { templateId, version, questionIds } };
}

/** Returns a blank template of `kind` unless `starterId` names a starter. */
export function copyStarter(
  kind: TemplateKind = 'form',
  starterId?: string,
): WorkingCopy {
  const { template } = convertToEditable(
    STARTERS.find(({ id }) => id === starterId) ?? {
      kind,
      title: '',
      questions: [],
    },
  );
  return { template, base: null };
}

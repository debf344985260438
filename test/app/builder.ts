import type { Question, Template } from '@inkfield/core';
import { screen } from '@testing-library/react-native';
import type { AppServices } from '../../src/platform/types';
import { createTemplate, type TestOwner } from '../apiClient';
import { buildTemplateInput } from '../factories';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Creates a form with `questions`, and launches the app on its builder. */
export async function openBuilder(
  server: { url: string },
  owner: TestOwner,
  questions: Question[],
): Promise<{ template: Template; services: AppServices }> {
  const template = await createTemplate(owner, buildTemplateInput(questions));
  const services = await renderApp(server, {
    session: owner,
    path: `/app/builder/${template.id}`,
  });
  await screen.findByDisplayValue(template.title);
  return { template, services };
}

export async function saveEdits(): Promise<void> {
  await pressButton('Save');
  await screen.findByText('All changes saved');
}

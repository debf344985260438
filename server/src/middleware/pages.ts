import type { WebPage } from '@inkfield/core';
import type { Response } from 'express';
import type { AppContext } from '../context';

export async function sendPage(
  { pageRenderer }: AppContext,
  response: Response,
  page: WebPage,
): Promise<void> {
  response.type('html').send(await pageRenderer.renderPage(page));
}

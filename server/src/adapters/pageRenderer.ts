import type { WebPage } from '@inkfield/core';
import type { RequestHandler } from 'express';

export interface PageRenderer {
  /** Serves the scripts and other static files that the pages refer to. */
  assetHandler: RequestHandler;
  renderPage(page: WebPage): Promise<string>;
}

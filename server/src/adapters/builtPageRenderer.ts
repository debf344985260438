import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { RenderModule, WebAssets } from '@inkfield/core';
import expressStaticGzip from 'express-static-gzip';
import { LRUCache } from 'lru-cache';
import { StartupError } from '../config';
import type { PageRenderer } from './pageRenderer';

/** Renders pages with the output of `npm run build`. */
export function createBuiltPageRenderer(buildDirectory: string): PageRenderer {
  const assetsPath = path.join(buildDirectory, 'client', 'entries.json');
  if (!existsSync(assetsPath)) {
    throw new StartupError(
      `No web build in ${buildDirectory}. Run "npm run build" first.`,
    );
  }
  const loadModule = createRequire(__filename);
  const assets = loadModule(assetsPath) as WebAssets;
  const { renderPage } = loadModule(
    path.join(buildDirectory, 'server', 'render.cjs'),
  ) as RenderModule;
  const fillPageCache = new LRUCache<string, string>({
    maxSize: 10_000_000,
    sizeCalculation: html => html.length,
  });
  return {
    async renderPage(page) {
      if (page.name !== 'fill') {
        return renderPage(page, assets);
      }
      // A version is immutable, and the page is the same for every responder.
      const { shareSlug, form } = page.props;
      const key = `${shareSlug} ${form.version} ${form.logoUrl}`;
      const html = fillPageCache.get(key) ?? (await renderPage(page, assets));
      fillPageCache.set(key, html);
      return html;
    },
    assetHandler: expressStaticGzip(path.join(buildDirectory, 'client'), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: {
        redirect: false,
        setHeaders(response, filePath) {
          const hasContentHash =
            path.basename(path.dirname(filePath)) === 'assets';
          response.setHeader(
            'Cache-Control',
            hasContentHash ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  };
}

import type { Server } from 'node:http';
import type { EntryAssets, RenderModule, WebAssets } from '@inkfield/core';
import { createServer, createServerModuleRunner } from 'vite';
import type { PageRenderer } from '../server/src/adapters/pageRenderer';
import {
  createViteConfig,
  ENTRY_PATHS,
  RENDER_MODULE_PATH,
} from '../web/vite/config.mts';

export const DEV_APP_ENTRY_PATH = 'dev/webApp.ts';

function getEntryAssets(entryPath: string): EntryAssets {
  return {
    scriptUrls: [
      '/@vite/client',
      '/@id/@vitejs/plugin-react/preamble',
      `/${entryPath}`,
    ],
    preloadUrls: [],
  };
}

/** Renders pages from source, with hot reload over `httpServer`. */
export async function createVitePageRenderer(
  httpServer: Server,
  port: number,
): Promise<PageRenderer> {
  const vite = await createServer({
    ...createViteConfig({
      appEntryPath: DEV_APP_ENTRY_PATH,
      outputDirectory: 'dist',
    }),
    configFile: false,
    // Servers that run at the same time must not share a dependency cache.
    cacheDir: `node_modules/.vite/${port}`,
    optimizeDeps: { entries: [DEV_APP_ENTRY_PATH, ENTRY_PATHS.fill] },
    server: {
      middlewareMode: true,
      ws: { server: httpServer },
      watch: { ignored: [`${process.cwd()}/tmp/**`] },
    },
  });
  const moduleRunner = createServerModuleRunner(vite.environments.ssr, {
    hmr: { logger: false },
  });
  const assets: WebAssets = {
    app: getEntryAssets(DEV_APP_ENTRY_PATH),
    fill: getEntryAssets(ENTRY_PATHS.fill),
    checkout: getEntryAssets(ENTRY_PATHS.checkout),
  };
  return {
    assetHandler: vite.middlewares,
    renderPage: async page =>
      (
        await moduleRunner.import<RenderModule>(`/${RENDER_MODULE_PATH}`)
      ).renderPage(page, assets),
  };
}

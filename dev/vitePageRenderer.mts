import type { Server } from 'node:http';
import type { EntryAssets, RenderModule, WebAssets } from '@inkfield/core';
import {
  createServer,
  createServerModuleRunner,
  type InlineConfig,
} from 'vite';
import type { PageRenderer } from '../server/src/adapters/pageRenderer';
import {
  createViteConfig,
  ENTRY_PATHS,
  RENDER_MODULE_PATH,
} from '../web/vite/config.mts';
import { createOfflineHandler } from './viteOfflineSupport.mts';

const DEV_APP_ENTRY_PATH = 'dev/webApp.ts';

function getEntryAssets(entryPath: string): EntryAssets {
  return {
    scriptUrls: [
      '/@vite/client',
      '/@id/@vitejs/plugin-react/preamble',
      `/${entryPath}`,
    ],
  };
}

function createDevConfig(): InlineConfig {
  return {
    ...createViteConfig({
      appEntryPath: DEV_APP_ENTRY_PATH,
      outputDirectory: 'dist',
    }),
    configFile: false,
  };
}

/** Renders pages from source, with hot reload over `httpServer`. */
export async function createVitePageRenderer(
  httpServer: Server,
  port: number,
): Promise<PageRenderer> {
  const vite = await createServer({
    ...createDevConfig(),
    // Servers that run at the same time must not share a dependency cache.
    cacheDir: `node_modules/.vite/${port}`,
    optimizeDeps: {
      entries: [DEV_APP_ENTRY_PATH, ENTRY_PATHS.fill],
      // The dependency scan does not follow workers.
      include: ['heic-decode'],
    },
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
  const offlineHandler = createOfflineHandler(
    vite,
    createDevConfig(),
    Object.values(assets),
  );
  return {
    assetHandler: (request, response, next) =>
      offlineHandler(request, response, error =>
        error ? next(error) : vite.middlewares(request, response, next),
      ),
    renderPage: async page =>
      (
        await moduleRunner.import<RenderModule>(`/${RENDER_MODULE_PATH}`)
      ).renderPage(page, assets),
  };
}

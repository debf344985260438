import {
  createBuilder,
  type Connect,
  type InlineConfig,
  type ViteDevServer,
} from 'vite';
import {
  ASSET_LIST_SUFFIX,
  SERVICE_WORKER_FILE_NAME,
} from '../web/serviceWorker/names.mts';

/** Vite rewrites every import to a path from the root. */
const IMPORT_PATTERN = /\b(?:from|import)\s*\(?\s*["'](\/[^"']+)["']/g;

async function buildServiceWorker(config: InlineConfig): Promise<string> {
  const builder = await createBuilder({ ...config, logLevel: 'warn' });
  const { serviceWorker } = builder.environments;
  if (!serviceWorker) {
    throw new Error('The Vite configuration has no serviceWorker environment');
  }
  serviceWorker.config.build.write = false;
  const result = await builder.build(serviceWorker);
  if (!('output' in result)) {
    throw new Error('The serviceWorker build returned no output');
  }
  return result.output[0].code;
}

async function listModuleUrls(
  vite: ViteDevServer,
  scriptUrls: string[],
): Promise<string[]> {
  const moduleUrls = new Set(scriptUrls);
  for (const url of moduleUrls) {
    const result = await vite.transformRequest(url.replace('/@id/', ''));
    for (const [, importedUrl = url] of result?.code.matchAll(IMPORT_PATTERN) ??
      []) {
      moduleUrls.add(importedUrl);
    }
  }
  return [...moduleUrls];
}

/** Serves the service worker and the asset lists, which a production build has as files. */
export function createOfflineHandler(
  vite: ViteDevServer,
  config: InlineConfig,
  entries: { scriptUrls: string[] }[],
): Connect.NextHandleFunction {
  let workerCode: Promise<string> | undefined;
  return ({ url }, response, next) => {
    const entry = entries.find(
      ({ scriptUrls }) => url === `${scriptUrls.at(-1)}${ASSET_LIST_SUFFIX}`,
    );
    if (entry) {
      listModuleUrls(vite, entry.scriptUrls).then(
        moduleUrls => response.end(JSON.stringify(moduleUrls)),
        next,
      );
    } else if (url === `/${SERVICE_WORKER_FILE_NAME}`) {
      (workerCode ??= buildServiceWorker(config)).then(
        code => response.setHeader('Content-Type', 'text/javascript').end(code),
        next,
      );
    } else {
      next();
    }
  };
}

import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { EntryAssets } from '@inkfield/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Rolldown, ViteBuilder } from 'vite';
import {
  ASSET_LIST_SUFFIX,
  SERVICE_WORKER_FILE_NAME,
} from '../serviceWorker/names.mts';
import { addCompileHint } from './compileHint.mts';
import { precompressScripts } from './precompress.mts';
import { reactNativeWeb } from './reactNativeWeb.mts';

export const ENTRY_PATHS = {
  app: 'web/entries/app.ts',
  fill: 'web/entries/fill.tsx',
  checkout: 'web/entries/checkout.ts',
};

export const RENDER_MODULE_PATH = 'web/render.tsx';

/** The smaller chunks arrive first, and compile styles and read storage while React DOM still downloads. */
const FILL_CHUNK_GROUPS: Rolldown.CodeSplittingGroup[] = [
  { name: 'fill-styles', test: /react-native-web/, tags: ['$initial'] },
  { name: 'fill-form', test: /startFillStore|FillPage/, tags: ['$initial'] },
  { name: 'fill-react-dom', test: /react-dom/, tags: ['$initial'] },
];

type Chunk = Rolldown.OutputChunk;

/** Returns the URL of `entry`, then of each chunk that `listImports` leads to. */
function listChunkUrls(
  chunks: Chunk[],
  entry: Chunk,
  listImports: (chunk: Chunk) => string[],
): string[] {
  const reachedChunks = new Set([entry]);
  for (const importer of reachedChunks) {
    chunks
      .filter(chunk => listImports(importer).includes(chunk.fileName))
      .forEach(chunk => reachedChunks.add(chunk));
  }
  return [...reachedChunks].map(chunk => `/${chunk.fileName}`);
}

/** Writes each entry's asset list for the service worker, and returns what its page loads. */
async function describeEntries(
  { output }: Rolldown.RolldownOutput,
  clientDirectory: string,
): Promise<[string, EntryAssets][]> {
  const chunks = output.filter(file => file.type === 'chunk');
  const entries: [string, EntryAssets][] = [];
  for (const entry of chunks) {
    if (entry.isEntry && entry.fileName !== SERVICE_WORKER_FILE_NAME) {
      const initialUrls = listChunkUrls(chunks, entry, chunk => chunk.imports);
      entries.push([
        entry.name,
        {
          scriptUrls: initialUrls.toReversed(),
          isAsync: entry.name === 'fill',
        },
      ]);
      await writeFile(
        path.join(clientDirectory, entry.fileName + ASSET_LIST_SUFFIX),
        JSON.stringify(
          listChunkUrls(chunks, entry, chunk => [
            ...chunk.imports,
            ...chunk.dynamicImports,
          ]),
        ),
      );
    }
  }
  return entries;
}

async function buildEnvironments(
  builder: ViteBuilder,
  outputDirectory: string,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  const clientDirectory = path.join(outputDirectory, 'client');
  const entries: [string, EntryAssets][] = [];
  for (const environment of Object.values(builder.environments)) {
    const result = await builder.build(environment);
    if (environment.config.consumer === 'client' && 'output' in result) {
      entries.push(...(await describeEntries(result, clientDirectory)));
    }
  }
  await writeFile(
    path.join(clientDirectory, 'entries.json'),
    JSON.stringify(Object.fromEntries(entries)),
  );
  await precompressScripts(clientDirectory);
}

interface WebBuildOptions {
  appEntryPath: string;
  /** Relative to the repository's root. */
  outputDirectory: string;
}

export function createViteConfig({
  appEntryPath,
  outputDirectory,
}: WebBuildOptions): InlineConfig {
  const root = path.resolve(import.meta.dirname, '../..');
  const clientBuild = {
    outDir: `${outputDirectory}/client`,
    emptyOutDir: false,
  };
  return {
    root,
    appType: 'custom',
    envDir: false,
    publicDir: false,
    plugins: [react(), reactNativeWeb(), addCompileHint()],
    build: {
      modulePreload: { polyfill: false },
      reportCompressedSize: false,
      chunkSizeWarningLimit: 2500,
    },
    builder: {
      buildApp: builder =>
        buildEnvironments(builder, path.resolve(root, outputDirectory)),
    },
    environments: {
      client: {
        build: {
          ...clientBuild,
          rolldownOptions: {
            input: { app: appEntryPath, checkout: ENTRY_PATHS.checkout },
          },
        },
      },
      // Built apart, so that its chunks hold nothing that only the owner app uses.
      fill: {
        consumer: 'client',
        build: {
          ...clientBuild,
          rolldownOptions: {
            input: { fill: ENTRY_PATHS.fill },
            output: { codeSplitting: { groups: FILL_CHUNK_GROUPS } },
          },
        },
      },
      serviceWorker: {
        consumer: 'client',
        build: {
          ...clientBuild,
          rolldownOptions: {
            input: 'web/entries/serviceWorker.ts',
            output: {
              format: 'iife',
              entryFileNames: SERVICE_WORKER_FILE_NAME,
            },
          },
        },
      },
      ssr: {
        // The server bundle is React's production build whatever NODE_ENV the server has.
        keepProcessEnv: false,
        build: {
          outDir: `${outputDirectory}/server`,
          rolldownOptions: {
            input: RENDER_MODULE_PATH,
            output: {
              format: 'cjs',
              entryFileNames: 'render.cjs',
              codeSplitting: false,
            },
          },
        },
      },
    },
  };
}

import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { EntryAssets } from '@inkfield/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Rolldown, ViteBuilder } from 'vite';
import { precompressScripts } from './precompress.mts';
import { reactNativeWeb } from './reactNativeWeb.mts';

export const ENTRY_PATHS = {
  app: 'web/entries/app.ts',
  fill: 'web/entries/fill.tsx',
  checkout: 'web/entries/checkout.ts',
};

export const RENDER_MODULE_PATH = 'web/render.tsx';

function listEntryAssets({
  output,
}: Rolldown.RolldownOutput): [string, EntryAssets][] {
  const chunks = output.filter(file => file.type === 'chunk');
  return chunks
    .filter(chunk => chunk.isEntry)
    .map(entry => {
      const importedFileNames = new Set(entry.imports);
      for (const fileName of importedFileNames) {
        chunks
          .find(chunk => chunk.fileName === fileName)
          ?.imports.forEach(name => importedFileNames.add(name));
      }
      return [
        entry.name,
        {
          scriptUrls: [`/${entry.fileName}`],
          preloadUrls: [...importedFileNames].map(name => `/${name}`),
        },
      ];
    });
}

async function buildEnvironments(
  builder: ViteBuilder,
  outputDirectory: string,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  const entries: [string, EntryAssets][] = [];
  for (const environment of Object.values(builder.environments)) {
    const result = await builder.build(environment);
    if (environment.config.consumer === 'client' && 'output' in result) {
      entries.push(...listEntryAssets(result));
    }
  }
  const clientDirectory = path.join(outputDirectory, 'client');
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
    publicDir: 'web/public',
    plugins: [react(), reactNativeWeb()],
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
          rolldownOptions: { input: { fill: ENTRY_PATHS.fill } },
        },
      },
      ssr: {
        // The server bundle is React's production build whatever NODE_ENV the server has.
        keepProcessEnv: false,
        build: {
          outDir: `${outputDirectory}/server`,
          copyPublicDir: false,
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

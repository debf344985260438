// Runs the steps of a phone release build that need neither Xcode nor the Android SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking, checkCodegen } from './native/nativeModules';
import {
  assertOnlyShippedSources,
  buildReleaseBundle,
} from './native/releaseBundle';
import { PLATFORMS, type Platform } from './native/runTool';

function formatMegabytes(bytes: number): string {
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

function checkPlatform(platform: Platform, outputDirectory: string): void {
  console.log(platform);
  const bundle = buildReleaseBundle(platform, outputDirectory);
  assertOnlyShippedSources(bundle.sourcePaths);
  console.log(
    `  Sources: ${bundle.sourcePaths.length}, none from dev/ or test/`,
  );
  console.log(`  JavaScript: ${formatMegabytes(bundle.javaScriptBytes)}`);
  console.log(`  Hermes bytecode: ${formatMegabytes(bundle.bytecodeBytes)}`);
  console.log(`  Autolinked modules: ${checkAutolinking(platform)}`);
  console.log(`  Codegen specs: ${checkCodegen(platform, outputDirectory)}`);
}

for (const platform of PLATFORMS) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'inkfield-native-'));
  try {
    checkPlatform(platform, outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

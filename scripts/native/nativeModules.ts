import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, runTool, type Platform } from './runTool';

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string };
}

interface NativePackage {
  name: string;
  codegenName?: string;
}

function readManifest(directory: string): PackageManifest {
  const json = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return JSON.parse(json) as PackageManifest;
}

/** Lists the direct dependencies that have native code. */
function listNativePackages(): NativePackage[] {
  const { dependencies = {} } = readManifest(PROJECT_DIRECTORY);
  return Object.keys(dependencies).flatMap(name => {
    const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
    return existsSync(path.join(directory, 'android'))
      ? [{ name, codegenName: readManifest(directory).codegenConfig?.name }]
      : [];
  });
}

function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runTool(process.execPath, [
      require.resolve('expo/bin/autolinking'),
      command,
      `--platform=${platform}`,
      '--json',
    ]),
  );
}

function assertEmpty(names: string[], description: string): void {
  if (names.length > 0) {
    throw new Error(`${description}: ${names.join(', ')}`);
  }
}

/** Verifies that each native dependency and local module is linked once. Returns their count. */
export function checkAutolinking(platform: Platform): number {
  const { duplicates } = runAutolinking('verify', platform) as {
    duplicates: { name: string }[];
  };
  assertEmpty(
    duplicates.map(({ name }) => name),
    'Native packages are installed more than once',
  );

  const { dependencies } = runAutolinking('react-native-config', platform) as {
    dependencies: Record<string, unknown>;
  };
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ) as { modules: { packageName: string }[] };
  const linkedNames = new Set([
    ...Object.keys(dependencies),
    ...modules.map(({ packageName }) => packageName),
  ]);
  const expectedNames = [
    ...listNativePackages().map(({ name }) => name),
    ...readdirSync(path.join(PROJECT_DIRECTORY, 'modules'), {
      withFileTypes: true,
    })
      .filter(entry => entry.isDirectory())
      .map(({ name }) => name),
  ];
  assertEmpty(
    expectedNames.filter(name => !linkedNames.has(name)),
    `Native modules are not linked on ${platform}`,
  );
  return expectedNames.length;
}

/** Runs codegen and verifies that it writes a header for each library with a spec. Returns their count. */
export function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): number {
  runTool(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  const fileNames = new Set(
    readdirSync(outputDirectory, { recursive: true, withFileTypes: true }).map(
      ({ name }) => name,
    ),
  );
  const specNames = listNativePackages().flatMap(
    ({ codegenName }) => codegenName ?? [],
  );
  assertEmpty(
    specNames.filter(name => !fileNames.has(`${name}.h`)),
    `Codegen wrote no ${platform} header for these specs`,
  );
  return specNames.length;
}

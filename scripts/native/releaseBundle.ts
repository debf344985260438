import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runTool, type Platform } from './runTool';

const SHIPPED_PATH_PATTERN =
  /^(?:index\.js$|App\.tsx$|(?:src|core|modules|node_modules)\/)/;

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface ReleaseBundle {
  /** Relative to the project directory, with forward slashes. */
  sourcePaths: string[];
  javaScriptBytes: number;
  bytecodeBytes: number;
}

function isVirtualModule(source: string): boolean {
  return source === '__prelude__' || source.startsWith('\0');
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  return sections
    .flatMap(({ map }) => map.sources)
    .filter(source => !isVirtualModule(source))
    .map(source => source.replace(/^\//, ''));
}

/** Bundles index.js and compiles it to Hermes bytecode, as Gradle and Xcode do in a release build. */
export function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runTool(process.execPath, [
    require.resolve('expo/bin/cli'),
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runTool(
    require.resolve(
      `hermes-compiler/hermesc/${HERMES_COMPILER_PATHS[process.platform]}`,
    ),
    [
      '-emit-binary',
      '-O',
      '-output-source-map',
      '-w',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return {
    sourcePaths: readSourcePaths(sourceMapPath),
    javaScriptBytes: statSync(bundlePath).size,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

/** Throws if `sourcePaths` has a file from dev/, test/ or any other directory that the app does not ship. */
export function assertOnlyShippedSources(sourcePaths: string[]): void {
  if (!sourcePaths.includes('index.js')) {
    throw new Error('The source map does not list index.js');
  }
  const unexpectedPaths = sourcePaths.filter(
    sourcePath => !SHIPPED_PATH_PATTERN.test(sourcePath),
  );
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `The release bundle has files that must not ship: ${unexpectedPaths.join(', ')}`,
    );
  }
}

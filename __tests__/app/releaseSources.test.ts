import { assertOnlyShippedSources } from '../../scripts/native/releaseBundle';

const SHIPPED_PATHS = [
  'index.js',
  'App.tsx',
  'core/src/plan.ts',
  'node_modules/library/dev/index.js',
];

test('a release bundle may hold the app, core and libraries', () => {
  expect(() => assertOnlyShippedSources(SHIPPED_PATHS)).not.toThrow();
});

test.each([
  'dev/fakeBilling.ts',
  'test/factories.ts',
  'server/src/config.ts',
  '.env',
])('a release bundle with %s is refused', sourcePath => {
  expect(() =>
    assertOnlyShippedSources([...SHIPPED_PATHS, sourcePath]),
  ).toThrow(sourcePath);
});

test('a source map without the entry point is refused', () => {
  expect(() => assertOnlyShippedSources([])).toThrow('index.js');
});

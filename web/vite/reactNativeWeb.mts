import babel from '@rolldown/plugin-babel';
import type { PluginOption, UserConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

/** Without this transform, Reanimated's animations and gestures silently do nothing. */
function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    include: [
      /node_modules\/react-native-(?:reanimated|worklets|gesture-handler|reorderable-list)\/.*\.js$/,
      /\/src\/.*\.tsx?$/,
    ],
    exclude: /\0/,
    parserOpts: { plugins: ['jsx'] },
    presets: [
      {
        preset: {
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        },
        rolldown: {
          filter: {
            code: /['"]worklet['"]|(?:useAnimated\w+|useDerivedValue|Gesture\.\w+)\(/,
          },
        },
      },
    ],
    sourceMap: false,
  });
}

/** Makes React Native code and libraries run in a browser and on the server. */
export function reactNativeWeb(): PluginOption {
  return [
    createWorkletsPlugin(),
    {
      name: 'react-native-web',
      // The dev server serves only `client` and `ssr`; the other environments exist to be built.
      configEnvironment: name =>
        name === 'client' || name === 'ssr'
          ? null
          : { optimizeDeps: { noDiscovery: true } },
      config(_config, { mode }): UserConfig {
        const define = {
          __DEV__: String(mode !== 'production'),
          global: 'globalThis',
        };
        const rolldownOptions = {
          resolve: { extensions },
          transform: { define },
        };
        return {
          define,
          resolve: {
            alias: [
              { find: /^react-native$/, replacement: 'react-native-web' },
            ],
            extensions,
          },
          build: { rolldownOptions: { checks: { bundlerTimings: false } } },
          optimizeDeps: {
            rolldownOptions: {
              ...rolldownOptions,
              plugins: [createWorkletsPlugin()],
            },
          },
          environments: {
            ssr: {
              // A self-contained server bundle lets a server run without the app's packages.
              resolve: { noExternal: true },
              optimizeDeps: {
                noDiscovery: false,
                entries: ['web/render.tsx'],
                rolldownOptions,
              },
            },
          },
        };
      },
    },
  ];
}

// A zone with daylight saving, behind UTC, exposes date arithmetic that assumes UTC.
process.env.TZ = 'America/Los_Angeles';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(?:dist|tmp|android|ios|bench/peers)/'],
};

const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['<rootDir>/__tests__/{core,server}/**/*.test.ts'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        compact: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  // These packages ship only as ES modules.
  transformIgnorePatterns: [
    'node_modules/(?!(?:pg-boss|serialize-error|non-error|fast-check|pure-rand|helmet|p-limit|yocto-queue)/)',
  ],
};

const appProject = {
  ...sharedOptions,
  displayName: 'app',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/app/environment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  transform: {
    '\\.(?:m?js|tsx?)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|standard-navigation|@shopify|expo|lucide-react-native|@reduxjs|react-redux|immer|fast-check|pure-rand)',
  ],
};

module.exports = {
  projects: [nodeProject, appProject],
  testTimeout: 60_000,
  // Each test file has its own database connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
};

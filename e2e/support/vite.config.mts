import { createViteConfig } from '../../web/vite/config.mts';

// The production build, from the entry point that hands in the billing fake.
export default createViteConfig({
  appEntryPath: 'dev/webApp.ts',
  outputDirectory: process.env.E2E_BUILD_DIRECTORY,
});

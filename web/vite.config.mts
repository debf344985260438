import { createViteConfig, ENTRY_PATHS } from './vite/config.mts';

export default createViteConfig({
  appEntryPath: ENTRY_PATHS.app,
  outputDirectory: 'dist',
});

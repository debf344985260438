import { execSync } from 'node:child_process';
import { rmSync } from 'node:fs';

export default function buildWeb() {
  const outputDirectory = `tmp/e2e-build-${process.pid}`;
  process.env.E2E_BUILD_DIRECTORY = outputDirectory;
  execSync(
    'npx vite build --config e2e/support/vite.config.mts --logLevel warn',
    { stdio: 'inherit' },
  );
  return () => rmSync(outputDirectory, { recursive: true });
}

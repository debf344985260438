import type * as FakeServerModule from '../fakeServer';

/** test/app/environment.js defines this global. */
export const { startFakeServer } = globalThis as typeof globalThis &
  typeof FakeServerModule;

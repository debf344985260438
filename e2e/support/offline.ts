import type { Page } from '@playwright/test';
import { publishTemplate } from '../../test/apiClient';
import { buildQuestion, buildTemplateInput } from '../../test/factories';
import { startFaultProxy, type FaultProxy } from '../../test/faultProxy';
import { summarizeStoredAnswers } from '../../test/storedResponses';
import { test as baseTest, expect } from './fixtures';

/** In these tests the browser reaches the server through a proxy, as its service worker does too. */
export const test = baseTest.extend({
  faultProxy: async ({ server }, provide) => {
    const faultProxy = await startFaultProxy(server);
    await provide(faultProxy);
    await faultProxy.stop();
  },
  baseURL: ({ faultProxy }, provide) => provide(faultProxy.url),
  template: async ({ owner, faultProxy }, provide) => {
    const template = await publishTemplate(
      owner,
      buildTemplateInput([
        buildQuestion('shortText', { label: 'Site' }),
        buildQuestion('photo', { label: 'Damage' }),
        buildQuestion('video', { label: 'Walk-around' }),
        buildQuestion('signature', { label: 'Inspector' }),
      ]),
    );
    await provide({
      ...template,
      shareUrl: `${faultProxy.url}/f/${template.shareSlug}`,
    });
  },
  listStoredAnswers: ({ owner, template }, provide) =>
    provide(() => summarizeStoredAnswers(owner, template)),
});

export async function setAirplaneMode(
  page: Page,
  faultProxy: FaultProxy,
  isEnabled: boolean,
) {
  faultProxy.setFaults(isEnabled ? () => 'dropRequest' : undefined);
  await page.context().setOffline(isEnabled);
}

export function listCachedPaths(page: Page) {
  return page.evaluate(async () => {
    const paths = [];
    for (const name of await caches.keys()) {
      const requests = await (await caches.open(name)).keys();
      paths.push(...requests.map(({ url }) => new URL(url).pathname));
    }
    return paths;
  });
}

export function waitUntilCached(page: Page, path: string) {
  return expect.poll(() => listCachedPaths(page)).toContain(path);
}

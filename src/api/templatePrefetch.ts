import type { Template, TemplateSummary } from '@inkfield/core';
import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';
import type { FillServices } from '../platform/types';
import type { SessionState } from '../store/sessionSlice';
import { sendRequest } from './client';
import { openDeviceCache } from './deviceCache';
import { getTemplateUrl, templatesApi } from './templates';

const CONCURRENT_REQUEST_COUNT = 3;

/** After each refresh of the template list, caches every changed template so that it opens offline. */
export function createTemplatePrefetchMiddleware({
  serverUrl,
  storage,
}: FillServices): Middleware {
  const listener = createListenerMiddleware<{ session: SessionState }>();
  // RTK Query keeps the identity of an unchanged row, so this skips the storage read on later refreshes.
  const cachedSummaries = new WeakSet<TemplateSummary>();

  listener.startListening({
    matcher: templatesApi.endpoints.listTemplates.matchFulfilled,
    async effect({ payload: summaries }, listenerApi) {
      listenerApi.cancelActiveListeners();
      const { token, userId } = listenerApi.getState().session.current ?? {};
      const isActive = (): boolean =>
        !listenerApi.signal.aborted &&
        listenerApi.getState().session.current?.token === token;
      const cache = openDeviceCache(storage, userId);
      const remainingSummaries = summaries
        .filter(summary => !cachedSummaries.has(summary))
        .values();

      async function cacheRemainingTemplates(): Promise<void> {
        for (const summary of remainingSummaries) {
          const url = getTemplateUrl(summary.id);
          const cachedTemplate = (await cache.readReply(url)) as
            Template | undefined;
          if (cachedTemplate?.updatedAt !== summary.updatedAt) {
            const { data } = await sendRequest<Template>(
              { serverUrl, token },
              { url },
            );
            if (!data || !isActive()) {
              return;
            }
            await cache.writeReply(url, data);
          }
          cachedSummaries.add(summary);
        }
      }
      await Promise.all(
        Array.from(
          { length: CONCURRENT_REQUEST_COUNT },
          cacheRemainingTemplates,
        ),
      );
    },
  });
  return listener.middleware;
}

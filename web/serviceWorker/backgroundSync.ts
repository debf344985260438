import { createFillStore } from '../../src/fill/fillStore';
import type { ChunkUpload, HttpReply } from '../../src/platform/mediaFiles';
import { createChunkBody, mediaFiles } from '../../src/platform/web/mediaFiles';
import { queueServices } from '../../src/platform/web/queueServices';
import { isSendable } from '../../src/queue/localResponse';
import { loadQueue } from '../../src/queue/persistence';
import { selectUnsentResponses } from '../../src/queue/selectors';
import { sendResponse } from '../../src/queue/sendResponse';
import { restoreSession } from '../../src/store/sessionSlice';
import { sendWithFetch } from '../sendWithFetch';
import { getPageKey } from './pageCache';
import { workerScope } from './scope';

/** A worker has no XMLHttpRequest. The browser's time limit for a sync ends a stalled transfer. */
async function uploadChunk(upload: ChunkUpload): Promise<HttpReply> {
  const reply = await fetch(upload.url, {
    method: 'POST',
    headers: upload.headers,
    body: await createChunkBody(upload),
  });
  return { status: reply.status, bodyText: await reply.text() };
}

async function hasVisiblePage(): Promise<boolean> {
  const clients = await workerScope.clients.matchAll({
    includeUncontrolled: true,
  });
  return clients.some(
    ({ url, visibilityState }) =>
      visibilityState === 'visible' && getPageKey(new URL(url).pathname),
  );
}

/** Sends the queue once. Rejects if responses remain, which makes the browser sync again later. */
export async function syncQueue(): Promise<void> {
  const store = createFillStore({
    ...queueServices,
    mediaFiles: { ...mediaFiles, uploadChunk },
  });
  await Promise.all([
    store.dispatch(restoreSession()),
    store.dispatch(loadQueue()),
  ]);
  const listQueuedIds = (): string[] =>
    selectUnsentResponses(store.getState())
      .filter(isSendable)
      .map(response => response.id);

  for (const id of listQueuedIds().reverse()) {
    // A visible page sends the queue itself, and shows the progress.
    if (await hasVisiblePage()) {
      break;
    }
    await store.dispatch(sendResponse(id, { sendRequest: sendWithFetch }));
  }
  // The server may have ended the session.
  queueServices.browserTab?.publishMessage({ type: 'sessionChanged' });
  const remainingCount = listQueuedIds().length;
  if (remainingCount > 0) {
    throw new Error(`Sync ended with remainingCount=${remainingCount}`);
  }
}

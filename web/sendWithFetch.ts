import {
  interpretReply,
  NETWORK_ERROR,
  TIMEOUT_ERROR,
} from '../src/api/requestError';
import type { RequestSender } from '../src/queue/types';

const REQUEST_TIMEOUT_MS = 30_000;

/**
 * The queue's transport on the fill page and in the service worker. axios would add a fifth to
 * the page, and as a lazy chunk it could be missing when the connection drops.
 */
export const sendWithFetch: RequestSender = async (
  { serverUrl, token },
  { url, method, headers, data },
) => {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  try {
    const reply = await fetch(serverUrl + url, {
      method,
      headers: {
        ...headers,
        ...(token && { Authorization: `Bearer ${token}` }),
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(data),
      signal,
    });
    return interpretReply({
      status: reply.status,
      bodyText: await reply.text(),
    });
  } catch {
    return { error: signal.aborted ? TIMEOUT_ERROR : NETWORK_ERROR };
  }
};

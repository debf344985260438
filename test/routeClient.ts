import type { FakeServer } from './fakeServer';
import { createFormData } from './routeFixture';
import type { RouteRequest } from './routeTable';

const REQUEST_TIMEOUT_MS = 30_000;

export interface Credentials {
  token?: string;
  responseToken?: string;
}

export interface RawRequest extends RouteRequest {
  headers?: Record<string, string>;
  /** Sent instead of `json` or `multipart`. */
  body?: string;
}

function encodeValue(value: unknown): string {
  return new URLSearchParams({
    '': typeof value === 'string' ? value : JSON.stringify(value),
  })
    .toString()
    .slice(1);
}

/** Sends `request` to `route`, which is a method and a path pattern. */
export async function sendRouteRequest(
  server: Pick<FakeServer, 'url'>,
  route: string,
  { pathValues = [], query = {}, json, multipart, headers, body }: RawRequest,
  { token, responseToken }: Credentials,
): Promise<{ status: number; headers: Headers; text: string }> {
  const [method, pattern = ''] = route.split(' ');
  const remainingValues = [...pathValues];
  const pathname = pattern
    .replace(/\{.*\}/, '')
    .replace(/:\w+/g, () => encodeValue(remainingValues.shift()));
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      [value].flat().map(item => `${name}=${encodeValue(item)}`),
    )
    .join('&');
  const reply = await fetch(`${server.url}${pathname}?${search}`, {
    method,
    headers: {
      ...(json !== undefined && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(responseToken && { 'X-Response-Token': responseToken }),
      ...headers,
    },
    body:
      method === 'GET'
        ? undefined
        : (body ??
          (multipart ? createFormData(multipart) : JSON.stringify(json))),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return {
    status: reply.status,
    headers: reply.headers,
    text: await reply.text(),
  };
}

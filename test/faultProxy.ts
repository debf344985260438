import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';

/** An object is a page that an intermediary sends in place of the server's reply. */
type Fault =
  | 'dropRequest'
  | 'truncateRequest'
  | 'dropReply'
  | { status: number; body: string };

type FaultSelector = (
  request: IncomingMessage,
) => Fault | undefined | Promise<Fault | undefined>;

export interface FaultProxy {
  url: string;
  /** `selectFault` runs for each request; without it, every request passes. */
  setFaults(selectFault?: FaultSelector): void;
  stop(): Promise<void>;
}

function forwardRequest(
  serverUrl: string,
  request: IncomingMessage,
  response: ServerResponse,
  fault: Fault | undefined,
): void {
  const { method, headers, url = '' } = request;
  const upstream = sendRequest(serverUrl + url, { method, headers }, reply => {
    if (fault === 'dropReply') {
      reply.resume();
      // A browser silently repeats a request whose connection closes before any byte of the reply.
      response.writeHead(200, { 'Content-Length': 2 });
      response.write('{', () => response.destroy());
    } else {
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    }
  }).on('error', () => response.destroy());
  if (fault !== 'truncateRequest') {
    request.pipe(upstream);
    return;
  }
  let remainingBytes = Math.floor(Number(headers['content-length']) / 2);
  request.on('data', (data: Buffer) => {
    const isLastPart = data.length >= remainingBytes;
    if (isLastPart) {
      request.pause();
    }
    upstream.write(
      data.subarray(0, remainingBytes),
      () => isLastPart && upstream.destroy(),
    );
    remainingBytes -= data.length;
  });
}

/** Starts a proxy on loopback that plays an unreliable network in front of `server`. */
export async function startFaultProxy(server: {
  url: string;
}): Promise<FaultProxy> {
  let selectFault: FaultSelector | undefined;

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const fault = await selectFault?.(request);
    if (fault === 'dropRequest') {
      response.destroy();
    } else if (typeof fault === 'object') {
      request
        .resume()
        .on('end', () =>
          response
            .writeHead(fault.status, { 'Content-Type': 'text/html' })
            .end(fault.body),
        );
    } else {
      forwardRequest(server.url, request, response, fault);
    }
  }

  const proxy = createServer(
    (request, response) => void handleRequest(request, response),
  );
  await new Promise<void>(resolve => proxy.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setFaults(selector) {
      selectFault = selector;
    },
    stop: () =>
      new Promise(resolve =>
        proxy.close(() => resolve()).closeAllConnections(),
      ),
  };
}

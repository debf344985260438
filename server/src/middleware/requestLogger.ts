import { randomUUID } from 'node:crypto';
import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL or headers, which hold tokens, signatures and search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startTime = performance.now();
    response.setHeader('X-Request-Id', requestId);
    response.once('close', () =>
      logger.info(
        {
          requestId,
          method: request.method,
          route: (request.route as IRoute | undefined)?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      ),
    );
    next();
  };
}

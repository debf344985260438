import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string): RequestHandler[] {
  const mediaSources = ["'self'", publicUrl, 'blob:'];
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          // The browser's HEIC decoder is WebAssembly.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          // react-native-web renders style attributes on the server.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: [...mediaSources, 'data:'],
          mediaSrc: mediaSources,
          connectSrc: mediaSources,
          workerSrc: ["'self'"],
          baseUri: ["'none'"],
          formAction: ["'none'"],
          frameAncestors: ["'none'"],
        },
      },
      // Media URLs name `publicUrl`, which need not be the host name that the page was opened by.
      crossOriginResourcePolicy: false,
    }),
    (_request, response, next) => {
      response.setHeader('Cache-Control', 'no-store');
      response.setHeader('X-Robots-Tag', 'noindex, nofollow');
      next();
    },
  ];
}

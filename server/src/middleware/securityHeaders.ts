import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  const mediaSources = ["'self'", publicUrl, 'blob:'];
  const setDocumentHeaders = helmet({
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
  });
  const setScriptHeaders = helmet.noSniff();
  return (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // A page's script runs under that page's policies, so its own would only add 800 bytes. A worker needs them.
    if (
      request.headers['sec-fetch-dest'] === 'script' &&
      request.url.startsWith('/assets/')
    ) {
      setScriptHeaders(request, response, next);
      return;
    }
    response.setHeader('X-Robots-Tag', 'noindex, nofollow');
    setDocumentHeaders(request, response, next);
  };
}

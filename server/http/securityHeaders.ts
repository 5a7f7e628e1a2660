import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  const self = "'self'";
  const none = "'none'";
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // SQLite runs as WebAssembly in a worker.
        scriptSrc: [self, "'wasm-unsafe-eval'"],
        // react-native-web creates its style elements at run time.
        styleSrc: [self, "'unsafe-inline'"],
        // Photos that are not uploaded yet have blob: and data: addresses.
        imgSrc: [self, publicUrl, 'blob:', 'data:'],
        connectSrc: [self, publicUrl.replace(/^http/, 'ws'), 'blob:', 'data:'],
        objectSrc: [none],
        baseUri: [none],
        formAction: [none],
        frameAncestors: [none],
      },
    },
  });
}

import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { LOOPBACK_HOSTNAMES } from '../server/listen';

/**
 * The page acts with the platform key and has no sign-in. The Host check stops DNS rebinding, and the
 * Origin check stops another site's forms.
 */
export const requireLocalRequest: RequestHandler = (request, response, next) => {
  const { host, origin } = request.headers;
  const isOriginAllowed = origin ? origin === `http://${host}` : ['GET', 'HEAD'].includes(request.method);
  if (LOOPBACK_HOSTNAMES.includes(request.hostname) && isOriginAllowed) return next();
  response
    .status(403)
    .type('text')
    .send('Host must be localhost or 127.0.0.1, and Origin must be this page.');
};

/** Allows no script at all, and images from `publicUrl`. */
export function createSecurityHeaders(publicUrl: string): RequestHandler {
  const self = "'self'";
  return helmet({
    // Under `no-referrer`, a browser posts forms with `Origin: null`.
    referrerPolicy: { policy: 'same-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: self, scriptSrc: "'none'", imgSrc: [self, publicUrl], formAction: self },
    },
  });
}

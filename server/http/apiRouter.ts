import { Router, type Request, type RequestHandler, type Response } from 'express';
import { createFieldError } from '@midmak/domain/contract/errors';
import { fileOutput, fillPath, type FileOutput, type Route } from '@midmak/domain/contract/route';
import { routes, type RouteName } from '@midmak/domain/contract/routes';
import { parseInput } from '@midmak/domain/contract/validation';
import { createAccessControl, getCaller, type AccessSettings } from './accessControl';
import { createBodyParsers } from './bodyParsers';
import type { ApiRequest, Backend, Handler } from './handlers';
import { createRefreshCookie } from './refreshCookie';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

function readIdempotencyKey(request: Request): string | undefined {
  const key = request.get('Idempotency-Key') || undefined;
  if (key && key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw createFieldError('Idempotency-Key', 'too_long', MAX_IDEMPOTENCY_KEY_LENGTH);
  }
  return key;
}

function sendFile(response: Response, file: FileOutput): void {
  if (file.fileName) response.attachment(file.fileName);
  if (file.isPublic) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
  // The marketplace's storefront shows these files from its own origin.
  response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
  response.type(file.contentType).send(file.content);
}

function sendOutput(response: Response, route: Route, output: unknown): void {
  response.status(route.status ?? 200).setHeader('Cache-Control', 'no-store');
  if (route.output === fileOutput) sendFile(response, output as FileOutput);
  else if (output === undefined) response.end();
  else response.json(output);
}

/** Mounts every route of the table that the backend implements. */
export function createApiRouter<Context>(
  backend: Backend<Context>,
  settings: AccessSettings & { publicUrl: string },
): Router {
  const router = Router();
  const accessControl = createAccessControl(backend, settings);

  for (const [routeName, route] of Object.entries(routes) as [RouteName, Route][]) {
    const handler = backend.handlers[routeName] as Handler<Context, RouteName> | undefined;
    if (!handler) continue;

    const handleRequest: RequestHandler = async (request, response) => {
      const fields: unknown = route.method === 'GET' ? request.query : request.body;
      const output = await handler(backend.context, {
        routeName,
        input: parseInput(route.input, { ...(fields as object), ...request.params }) as ApiRequest['input'],
        caller: getCaller(response),
        file: request.file && { name: request.file.originalname, content: request.file.buffer },
        idempotencyKey: readIdempotencyKey(request),
        clientIp: request.ip ?? '',
        refreshCookie: createRefreshCookie(request, response, settings.publicUrl),
      });
      sendOutput(response, route, output);
    };

    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    const path = fillPath(route.path, (name) => `:"${name}"`);
    router[method](path, ...accessControl[route.access], ...createBodyParsers(route), handleRequest);
  }
  return router;
}

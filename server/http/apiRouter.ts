import { pipeline } from 'node:stream/promises';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { createFieldError } from '@midmak/domain/contract/errors';
import { fileOutput, fillPath, type Route } from '@midmak/domain/contract/route';
import { routes, type RouteName } from '@midmak/domain/contract/routes';
import { parseInput } from '@midmak/domain/contract/validation';
import { createAccessControl, getCaller, type AccessSettings } from './accessControl';
import type { ApiRequest, Backend, FileResponse, Handler, UploadedFile } from './handlers';
import { parseJsonBody } from './jsonBody';
import { createMultipartReader } from './multipartBody';
import { createRefreshCookie } from './refreshCookie';

export const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

function readIdempotencyKey(request: Request): string | undefined {
  const key = request.get('Idempotency-Key') || undefined;
  if (key && key.length > MAX_IDEMPOTENCY_KEY_LENGTH) {
    throw createFieldError('Idempotency-Key', 'too_long', MAX_IDEMPOTENCY_KEY_LENGTH);
  }
  return key;
}

async function sendFile(response: Response, file: FileResponse): Promise<void> {
  if (file.fileName) response.attachment(file.fileName);
  if (file.isPublic) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
  // The marketplace's storefront shows these files from its own origin.
  response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin');
  response.type(file.contentType);
  if (!('stream' in file.content)) return void response.send(file.content);

  const { stream, size } = file.content;
  response.setHeader('Content-Length', size);
  await pipeline(stream, response).catch((error: NodeJS.ErrnoException) => {
    // `pipeline` leaves the file open if the response was closed before the call.
    stream.destroy();
    // Any other error means that the client has closed the connection.
    if (error.syscall === 'read') throw error;
  });
}

async function sendOutput(response: Response, route: Route, output: unknown): Promise<void> {
  response.status(route.status ?? 200).setHeader('Cache-Control', 'no-store');
  if (route.output === fileOutput) await sendFile(response, output as FileResponse);
  else if (output === undefined) response.end();
  else response.json(output);
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1];
}

/**
 * Mounts every route of the table that the backend implements. A router tries its routes one by one, so
 * each first path segment has its own.
 */
export function createApiRouter<Context>(
  backend: Backend<Context>,
  settings: AccessSettings & { publicUrl: string },
): RequestHandler {
  const routers = new Map<string | undefined, Router>();
  const accessControl = createAccessControl(backend, settings);

  for (const [routeName, route] of Object.entries(routes) as [RouteName, Route][]) {
    const handler = backend.handlers[routeName] as Handler<Context, RouteName> | undefined;
    if (!handler) continue;

    const callHandler = async (
      request: Request,
      response: Response,
      file?: UploadedFile,
    ): Promise<unknown> => {
      const fields: unknown = route.method === 'GET' ? request.query : request.body;
      // A parsed body can take twenty times its size, so a waiting request keeps only its validated input.
      request.body = undefined;
      return handler(backend.context, {
        routeName,
        input: parseInput(route.input, { ...(fields as object), ...request.params }) as ApiRequest['input'],
        caller: getCaller(response),
        file,
        idempotencyKey: readIdempotencyKey(request),
        clientIp: request.ip ?? '',
        refreshCookie: createRefreshCookie(request, response, settings.publicUrl),
      });
    };
    const readMultipart = route.maxFileBytes && createMultipartReader(route.maxFileBytes);
    const handleRequest: RequestHandler = async (request, response) => {
      const output = readMultipart
        ? await readMultipart(request, response, (file) => callHandler(request, response, file))
        : await callHandler(request, response);
      await sendOutput(response, route, output);
    };

    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    const path = fillPath(route.path, (name) => `:"${name}"`);
    const bodyParsers = route.method === 'GET' || readMultipart ? [] : [parseJsonBody];
    const router = routers.get(getFirstSegment(path)) ?? Router();
    routers.set(getFirstSegment(path), router);
    router[method](path, ...accessControl[route.access], ...bodyParsers, handleRequest);
  }
  return (request, response, next) => {
    const router = routers.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}

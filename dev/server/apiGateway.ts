import { createServer, type Server } from 'node:http';
import express, { Router, type RequestHandler } from 'express';
import { ApiError } from '@midmak/domain/contract/errors';
import { LOOPBACK_ADDRESS } from './listen';

const requireLoopbackPeer: RequestHandler = (request, response, next) => {
  if (request.socket.remoteAddress === LOOPBACK_ADDRESS) return next();
  const error = new ApiError('not_found', { message: 'In development, /platform answers on loopback only' });
  response.status(error.status).json(error);
};

/**
 * The server that the app talks to. It passes requests to `backendServer`, keeps `/api/platform` from
 * other machines, and extends the backend's CORS policy from `settings.appUrl` to all of `appOrigins`.
 */
export function createApiGateway(backendServer: Server, appOrigins: readonly string[]): Server {
  const app = express().disable('x-powered-by');
  // Nested as the backend's routes are, so that both routers match the same spellings of a path.
  app.use('/api', Router().use('/platform', requireLoopbackPeer));
  app.use((request, response) => {
    const { origin } = request.headers;
    if (origin && appOrigins.includes(origin)) response.setHeader('Access-Control-Allow-Origin', origin);
    backendServer.emit('request', request, response);
  });
  return createServer(app).on('upgrade', (request, socket, head) => {
    if (request.url?.startsWith('/api/')) backendServer.emit('upgrade', request, socket, head);
  });
}

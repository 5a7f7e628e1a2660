import { z } from 'zod';
import { emptyInput, type RouteTable } from './route';

export const systemRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Check that the server and its database answer',
    input: emptyInput,
    output: z.object({ status: z.literal('ok') }),
  },
  getOpenApiDocument: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'Read the OpenAPI document of this API',
    input: emptyInput,
    output: z.looseObject({ openapi: z.string() }),
  },
} satisfies RouteTable;

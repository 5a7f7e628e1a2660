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
} satisfies RouteTable;

import { STATUS_CODES } from 'node:http';
import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { ERRORS, type ErrorCode } from '@midmak/domain/contract/errorCodes';
import { fieldErrorCodeSchema, idField, timestampSchema } from '@midmak/domain/contract/fields';
import { fileOutput, noOutput, type Access, type Route } from '@midmak/domain/contract/route';
import { routes } from '@midmak/domain/contract/routes';
import { webhookDataSchemas } from '@midmak/domain/contract/webhooks';
import { MAX_IDEMPOTENCY_KEY_LENGTH } from '../../http/apiRouter';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;
type ResponseConfig = RouteConfig['responses'][string];

const SELLER_ACCESS = { tags: ['Seller'], security: [{ accessToken: [] }] };
const ACCESS_FIELDS: Record<Access, Pick<RouteConfig, 'tags' | 'security'>> = {
  public: { tags: ['Public'], security: [] },
  user: SELLER_ACCESS,
  store: SELLER_ACCESS,
  platform: { tags: ['Marketplace'], security: [{ platformKey: [] }] },
};

const fieldErrorSchema = z
  .object({
    path: z.string(),
    code: fieldErrorCodeSchema,
    limit: z.number().optional(),
    orderNumbers: z.array(z.string()).optional(),
  })
  .meta({ id: 'FieldError' });

const idempotencyHeaders = z.object({
  'Idempotency-Key': z.string().max(MAX_IDEMPOTENCY_KEY_LENGTH).optional(),
});
const webhookHeaders = z.object({
  'webhook-id': z.string(),
  'webhook-timestamp': z.string(),
  'webhook-signature': z.string(),
});

function describeJson(schema: z.ZodType): { content: { 'application/json': { schema: z.ZodType } } } {
  return { content: { 'application/json': { schema } } };
}

function describeError(status: number): ResponseConfig {
  const codes = (Object.keys(ERRORS) as ErrorCode[]).filter((code) => ERRORS[code][0] === status);
  const description = codes.map((code) => `- \`${code}\`: ${ERRORS[code][1]}`).join('\n');
  const schema = z.object({
    code: z.enum(codes).meta({ description }),
    message: z.string(),
    fields: z.array(fieldErrorSchema).optional(),
    current: z.unknown().optional().meta({ description: 'The record as it now stands' }),
  });
  const hasRetryAfter = status === 429 || status === 503;
  return {
    description: String(STATUS_CODES[status]),
    headers: hasRetryAfter ? { 'Retry-After': { required: true, schema: { type: 'integer' } } } : undefined,
    ...describeJson(schema.meta({ id: `Error${status}` })),
  };
}

function listErrorStatuses({ method, access }: Route): number[] {
  const writeStatuses = method === 'GET' ? [] : [409, 413];
  return [400, 401, 404, 422, 429, 500, 503, ...writeStatuses, ...(access === 'store' ? [403] : [])];
}

function describeSuccess({ output, status }: Route): ResponseConfig {
  const description = String(STATUS_CODES[status ?? 200]);
  if (output === noOutput) return { description };
  if (output !== fileOutput) return { description, ...describeJson(output) };
  return { description, content: { '*/*': { schema: { type: 'string', format: 'binary' } } } };
}

/** A coerced number accepts null, which the generator would describe as an optional parameter. */
function describePathParameter([name, field]: [string, z.ZodType]): [string, z.ZodType] {
  return [name, field instanceof z.ZodNumber ? z.int() : field];
}

function describeRequest(route: Route): RouteConfig['request'] {
  const inputFields = Object.entries(route.input.shape);
  const isInPath = (name: string): boolean => route.path.includes(`{${name}}`);
  const params = z.object(
    Object.fromEntries(inputFields.filter(([name]) => isInPath(name)).map(describePathParameter)),
  );
  const fields = z.object(Object.fromEntries(inputFields.filter(([name]) => !isInPath(name))));
  if (route.method === 'GET') return { params, query: fields };

  const headers = route.access === 'public' ? undefined : idempotencyHeaders;
  if (route.maxFileBytes) {
    const file = z.string().meta({ format: 'binary', description: `At most ${route.maxFileBytes} bytes` });
    const content = { 'multipart/form-data': { schema: fields.extend({ file }) } };
    return { params, headers, body: { required: true, content } };
  }
  const hasBody = Object.keys(fields.shape).length > 0;
  return { params, headers, body: hasBody ? { required: true, ...describeJson(fields) } : undefined };
}

function describeWebhook(type: string, dataSchema: z.ZodObject): RouteConfig {
  const data = dataSchema.extend({ storeId: idField });
  const event = z.object({ type: z.literal(type), timestamp: timestampSchema, data });
  return {
    method: 'post',
    path: type,
    request: { headers: webhookHeaders, body: { required: true, ...describeJson(event) } },
    responses: { '2XX': { description: 'Acknowledges the event. Any other answer causes a retry.' } },
  };
}

export function buildOpenApiDocument(): OpenApiDocument {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', { type: 'http', scheme: 'bearer' });
  registry.registerComponent('securitySchemes', 'platformKey', { type: 'http', scheme: 'bearer' });
  const errorStatuses = new Set(Object.values(ERRORS).map(([status]) => status));
  const errorResponses = [...errorStatuses].map((status) => [status, describeError(status)] as const);

  for (const [operationId, route] of Object.entries<Route>(routes)) {
    const errors = errorResponses.filter(([status]) => listErrorStatuses(route).includes(status));
    registry.registerPath({
      method: route.method.toLowerCase() as Lowercase<Route['method']>,
      path: route.path,
      operationId,
      summary: route.summary,
      ...ACCESS_FIELDS[route.access],
      request: describeRequest(route),
      responses: { [route.status ?? 200]: describeSuccess(route), ...Object.fromEntries(errors) },
    });
  }
  for (const [type, dataSchema] of Object.entries(webhookDataSchemas)) {
    registry.registerWebhook(describeWebhook(type, dataSchema));
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Midmak API', version: '1.0.0' },
    servers: [{ url: '/api' }],
  });
}

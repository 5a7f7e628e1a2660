import { randomUUID } from 'node:crypto';
import {
  buildHttpRequest,
  listMultipartFields,
  parseErrorBody,
  type HttpRequest,
} from '@midmak/domain/contract/client';
import type { RequestInput, RouteName, RouteOutput } from '@midmak/domain/contract/routes';

interface CallOptions {
  idempotencyKey?: string;
  file?: File;
}

export interface ApiClient {
  /** Resolves with the response, whatever its status. */
  sendRequest<Name extends RouteName>(
    name: Name,
    input: RequestInput<Name>,
    options?: CallOptions,
  ): Promise<Response>;
  /** Resolves with the route's output, and rejects with an ApiError for an error response. */
  callRoute<Name extends RouteName>(
    name: Name,
    input: RequestInput<Name>,
    options?: CallOptions,
  ): Promise<RouteOutput<Name>>;
}

function buildFormData(body: HttpRequest['body'], file: File): FormData {
  const formData = new FormData();
  for (const [name, value] of listMultipartFields(body)) formData.set(name, value);
  formData.set('file', file);
  return formData;
}

export async function readOutput(response: Response): Promise<unknown> {
  const contentType = response.headers.get('content-type');
  const isJson = contentType?.startsWith('application/json');
  if (!response.ok) {
    const body: unknown = isJson ? await response.json() : null;
    throw (
      parseErrorBody(body, response.headers.get('retry-after')) ??
      new Error(`${response.url} answered with status ${response.status}`)
    );
  }
  if (isJson) return response.json();
  return contentType ? { contentType, content: Buffer.from(await response.arrayBuffer()) } : undefined;
}

/** A typed client for Node.js programs. `token` is an access token or the platform key. */
export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const sendRequest: ApiClient['sendRequest'] = (
    name,
    input,
    { idempotencyKey = randomUUID(), file } = {},
  ) => {
    const { method, url, body } = buildHttpRequest(name, input);
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    if (body) headers.set('idempotency-key', idempotencyKey);
    if (body && !file) headers.set('content-type', 'application/json');
    return fetch(apiUrl + url, {
      method,
      headers,
      body: file ? buildFormData(body, file) : JSON.stringify(body),
    });
  };

  return {
    sendRequest,
    async callRoute(name, input, options) {
      return (await readOutput(await sendRequest(name, input, options))) as RouteOutput<typeof name>;
    },
  };
}

import { isErrorCode } from './errorCodes';
import { ApiError, type ErrorBody } from './errors';
import { fillPath, type Route } from './route';
import { routes, type RequestInput, type RouteName } from './routes';

export interface HttpRequest {
  method: Route['method'];
  /** Relative to the API's address, with the query. */
  url: string;
  /** The fields of the JSON or multipart body. A GET has none. */
  body: Record<string, unknown> | undefined;
}

/** Splits a route's input into path, query and body. */
export function buildHttpRequest<Name extends RouteName>(name: Name, input: RequestInput<Name>): HttpRequest {
  const { method, path: pathTemplate }: Route = routes[name];
  const fields = new Map<string, unknown>(Object.entries(input).filter(([, value]) => value !== undefined));
  const path = fillPath(pathTemplate, (parameter) => {
    const value = encodeURIComponent(String(fields.get(parameter)));
    fields.delete(parameter);
    return value;
  });
  if (method !== 'GET') return { method, url: path, body: Object.fromEntries(fields) };

  const query = [...fields].map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`).join('&');
  return { method, url: query ? `${path}?${query}` : path, body: undefined };
}

/** The text parts of a multipart body. A field that is not a string travels as JSON. */
export function listMultipartFields(body: HttpRequest['body'] = {}): [name: string, value: string][] {
  return Object.entries(body).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
}

/** Returns null for a body that is not this API's, such as a proxy's error page. */
export function parseErrorBody(body: unknown, retryAfterHeader: unknown): ApiError | null {
  const { code, ...options } = (typeof body === 'object' && body !== null ? body : {}) as Partial<ErrorBody>;
  if (!code || !isErrorCode(code)) return null;
  return new ApiError(code, { ...options, retryAfterSeconds: Number(retryAfterHeader) || undefined });
}

import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';
import {
  buildHttpRequest,
  listMultipartFields,
  parseErrorBody,
  type HttpRequest,
} from '@midmak/domain/contract/client';
import { ApiError } from '@midmak/domain/contract/errors';
import { fileOutput, noOutput, type Route } from '@midmak/domain/contract/route';
import { routes, type RequestInput, type RouteName, type RouteOutput } from '@midmak/domain/contract/routes';
import type { Observable } from '../observable';
import { hasErrorCode, NetworkError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;
const PROBE_TIMEOUT_MS = 6000;
/** For a request that carries a file or processes thousands of products. */
export const LONG_TIMEOUT_MS = 180_000;

export interface CallOptions {
  accessToken?: string;
  idempotencyKey?: string;
  file?: Blob;
  timeoutMs?: number;
  onUploadProgress?: (fraction: number) => void;
}

export interface ApiClient {
  /** Rejects with an ApiError or a NetworkError. */
  callRoute<Name extends RouteName>(
    name: Name,
    input: RequestInput<Name>,
    options?: CallOptions,
  ): Promise<RouteOutput<Name>>;
}

function buildFormData(body: HttpRequest['body'], file: Blob): FormData {
  const formData = new FormData();
  for (const [name, value] of listMultipartFields(body)) formData.append(name, value);
  formData.append('file', file);
  return formData;
}

/** Checks the field names only, so that an older app accepts a newer server's values. */
function hasOutputFields({ output }: Route, data: unknown): boolean {
  if (typeof data !== 'object') return false;
  if (!(output instanceof z.ZodObject)) return true;
  const fields = Object.entries<z.ZodType>(output.shape);
  return data !== null && fields.every(([name, field]) => name in data || field.safeParse(undefined).success);
}

/** A captive portal or a proxy can answer in the API's place, with any status. That counts as no response. */
function readOutput(route: Route, { status, headers, data }: AxiosResponse): unknown {
  const contentType = String(headers['content-type'] ?? '');
  const isJson = contentType.startsWith('application/json');
  const isFile = route.output === fileOutput;

  if (status === (route.status ?? 200)) {
    if (route.output === noOutput) return undefined;
    if (isFile && headers['content-disposition']) return { content: new Uint8Array(data), contentType };
    if (isJson && hasOutputFields(route, data)) return data;
  }
  const body: unknown = isFile && isJson ? JSON.parse(new TextDecoder().decode(data)) : data;
  const apiError = parseErrorBody(body, headers['retry-after']);
  if (apiError) throw apiError;
  if (status === 413) throw new ApiError('file_too_large');
  throw new NetworkError(`${route.path} received status ${status} from something other than the API`);
}

/** The outcome reaches the client's `isOnline`. */
export async function probeApi(http: ApiClient): Promise<void> {
  await http.callRoute('getHealth', {}, { timeoutMs: PROBE_TIMEOUT_MS }).catch(() => undefined);
}

/**
 * The app's one axios client. Any success sets `isOnline`, and only a failed health probe clears it. Each
 * reconnection refetches everything, so one failing route that could clear it would cause a request loop.
 */
export function createHttpClient(apiUrl: string, isOnline: Observable<boolean>): ApiClient {
  const client = axios.create({ baseURL: apiUrl, withCredentials: true, validateStatus: null });

  function sendRequest(
    { method, url, body }: HttpRequest,
    route: Route,
    options: CallOptions,
  ): Promise<AxiosResponse> {
    const { accessToken, idempotencyKey, file, onUploadProgress } = options;
    const isDownload = route.output === fileOutput;
    return client
      .request({
        method,
        url,
        data: file ? buildFormData(body, file) : body,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': body && idempotencyKey,
        },
        responseType: isDownload ? 'arraybuffer' : undefined,
        timeout: options.timeoutMs ?? (file || isDownload ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS),
        onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
      })
      .catch((error: Error) => {
        throw new NetworkError(`${route.path} failed: ${error.message}`);
      });
  }

  const http: ApiClient = {
    async callRoute(name, input, options = {}) {
      const route: Route = routes[name];
      try {
        const output = readOutput(route, await sendRequest(buildHttpRequest(name, input), route, options));
        isOnline.setValue(true);
        return output as RouteOutput<typeof name>;
      } catch (error) {
        if (error instanceof NetworkError || hasErrorCode(error, 'unavailable')) {
          if (name === 'getHealth') isOnline.setValue(false);
          else if (isOnline.getValue()) void probeApi(http);
        }
        throw error;
      }
    },
  };
  return http;
}

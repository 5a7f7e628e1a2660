import { z } from 'zod';
import { idField } from './fields';
import { LIMITS } from './limits';

/** `user` needs an access token, `store` also a store, and `platform` the marketplace's key. */
export type Access = 'public' | 'user' | 'store' | 'platform';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to `/api`. Each `{name}` is filled from the input field of that name. */
  path: string;
  access: Access;
  summary: string;
  /** Path parameters together with the query of a GET or the body of any other method. */
  input: z.ZodObject;
  output: z.ZodType;
  /** The status of a success, 200 if unset. */
  status?: 201 | 202 | 204;
  /** Makes the body multipart, with a part named `file` of at most this size. */
  maxFileBytes?: number;
}

export type RouteTable = Record<string, Route>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface FileOutput {
  content: Uint8Array;
  contentType: string;
  /** Makes the response a download. */
  fileName?: string;
  /** Lets shared caches keep the response. */
  isPublic?: boolean;
}

const DEFAULT_PAGE_SIZE = 25;

export const emptyInput = z.object({});
export const idInput = z.object({ id: idField });
export const noOutput = z.void();
export const fileOutput = z.custom<FileOutput>();

export const pageInput = z.object({
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
  cursor: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
});
export type PageInput = z.output<typeof pageInput>;

export const platformPageInput = pageInput.extend({ storeId: idField.optional() });

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Replaces each `{name}` of a route's path. */
export function fillPath(path: string, getValue: (name: string) => string): string {
  return path.replace(/\{(\w+)\}/g, (_placeholder, name: string) => getValue(name));
}

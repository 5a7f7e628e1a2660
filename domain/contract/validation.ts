import type { z } from 'zod';
import { isFieldErrorCode, type FieldErrorCode } from './errorCodes';
import { createValidationError, type FieldError } from './errors';

export type ValueError = Omit<FieldError, 'path'>;

const MAX_REPORTED_ISSUES = 50;

/** zod and react-hook-form carry an error as one string, so its parts are joined: `code:limit:orders`. */
export function encodeValueError({ code, limit, orderNumbers }: ValueError): string {
  return [code, limit, orderNumbers?.join(',')].filter((part) => part !== undefined).join(':');
}

export function decodeValueError(message: string): ValueError {
  const [code = '', limit, orderNumbers] = message.split(':');
  if (!isFieldErrorCode(code)) return { code: 'invalid' };
  return { code, limit: limit ? Number(limit) : undefined, orderNumbers: orderNumbers?.split(',') };
}

/** The parameters that make a zod check report `code`. */
export function reportAs(code: FieldErrorCode, limit?: number): { error: string } {
  return { error: encodeValueError({ code, limit }) };
}

/** Gives a code to each built-in zod issue. */
export function mapZodIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'required';
  switch (issue.code) {
    case 'invalid_type':
      return issue.expected === 'int' ? 'not_integer' : 'invalid';
    case 'too_small':
      return encodeValueError({ code: 'too_small', limit: Number(issue.minimum) });
    case 'too_big':
      return encodeValueError({
        code: issue.origin === 'array' ? 'too_many' : 'too_big',
        limit: Number(issue.maximum),
      });
    default:
      return issue.input === '' ? 'required' : 'invalid';
  }
}

function listFieldErrors(error: z.ZodError): FieldError[] {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => ({ path: issue.path.join('.'), ...decodeValueError(issue.message) }));
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: mapZodIssue });
  if (!result.success) throw createValidationError(listFieldErrors(result.error));
  return result.data;
}

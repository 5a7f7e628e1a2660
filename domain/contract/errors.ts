import { ERRORS, isErrorCode, type ErrorCode, type FieldErrorCode } from './errorCodes';

export interface FieldError {
  /** Dotted path into the input, as in `stockLines.0.quantity`. */
  path: string;
  code: FieldErrorCode;
  /** The bound that the value violates: a length, a maximum, the reserved or the available quantity. */
  limit?: number;
  /** For `below_reserved`: the orders that hold the reservation. */
  orderNumbers?: string[];
}

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldError[];
  current?: unknown;
}

interface ApiErrorOptions extends Partial<Omit<ErrorBody, 'code'>> {
  retryAfterSeconds?: number;
}

/** An error response. Rules and handlers throw it, and the app's client throws it again. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields: FieldError[];
  readonly current: unknown;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, options: ApiErrorOptions = {}) {
    const [status, defaultMessage] = ERRORS[code];
    super(options.message ?? defaultMessage);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = options.fields ?? [];
    this.current = options.current;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  toJSON(): ErrorBody {
    const fields = this.fields.length > 0 ? this.fields : undefined;
    return { code: this.code, message: this.message, fields, current: this.current };
  }
}

function describeFieldError({ path, code, limit, orderNumbers }: FieldError): string {
  const description = isErrorCode(code) ? ERRORS[code][1] : `${path}: ${code}`;
  const limitSuffix = limit === undefined ? '' : ` (limit ${limit})`;
  const orderSuffix = orderNumbers ? ` (orders ${orderNumbers.join(', ')})` : '';
  return description + limitSuffix + orderSuffix;
}

/** The error takes its code from the first field when that field violates a rule. */
export function createValidationError(fields: FieldError[]): ApiError {
  const firstCode = fields[0]?.code;
  const code = firstCode && isErrorCode(firstCode) ? firstCode : 'validation_failed';
  return new ApiError(code, { fields, message: fields.map(describeFieldError).join('; ') });
}

export function createFieldError(path: string, code: FieldErrorCode, limit?: number): ApiError {
  return createValidationError([{ path, code, limit }]);
}

export function assertNoFieldErrors(fields: FieldError[]): void {
  if (fields.length > 0) throw createValidationError(fields);
}

export function requireRecord<Value>(record: Value | null | undefined): Value {
  if (record === null || record === undefined) throw new ApiError('not_found');
  return record;
}

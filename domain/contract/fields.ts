import { z } from 'zod';
import { exceedsAmountLimit, isNegative, isPositive, normalizeMoney } from '../rules/money';
import { countCodePoints, hasInvalidCharacters, isBlank, stripDirectionMarks } from '../rules/text';
import { ERRORS, VALUE_ERROR_CODES, type ErrorCode } from './errorCodes';
import { LIMITS } from './limits';
import { reportAs } from './validation';

/** Trimmed text whose length, in code points, is within the bounds. */
export function createTextField(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => minLength === 0 || !isBlank(text), { ...reportAs('required'), abort: true })
    .refine((text) => !hasInvalidCharacters(text), reportAs('invalid_characters'))
    .refine((text) => countCodePoints(text) >= minLength, reportAs('too_short', minLength))
    .refine((text) => countCodePoints(text) <= maxLength, reportAs('too_long', maxLength))
    .meta({ minLength, maxLength });
}

/** Text that may be absent. Blank text becomes null. */
export function createNullableTextField(maxLength: number): z.ZodType<string | null, string | null> {
  return createTextField(0, maxLength)
    .nullable()
    .transform((text) => text || null);
}

export function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

export const idField = z.guid().toLowerCase();

export function createIdListField(maxCount: number): z.ZodArray<typeof idField> {
  return z.array(idField).max(maxCount).refine(hasUniqueValues, reportAs('duplicate'));
}

export const nameField = createTextField(2, LIMITS.nameLength);
export const labelField = createTextField(1, LIMITS.nameLength);
export const reasonField = createTextField(1, LIMITS.reasonLength);
export const optionalReasonField = createNullableTextField(LIMITS.reasonLength).default(null);
export const externalIdField = createTextField(1, 200);
export const searchField = createTextField(0, 200).optional();
export const quantityField = z.int().min(0).max(LIMITS.quantity);
export const positiveQuantityField = z.int().min(1, reportAs('not_positive')).max(LIMITS.quantity);

export const emailField = z
  .string()
  .overwrite(stripDirectionMarks)
  .trim()
  .toLowerCase()
  .min(1, { ...reportAs('required'), abort: true })
  .max(254, { ...reportAs('too_long', 254), abort: true })
  .regex(z.regexes.email, reportAs('invalid_email'));

export const signedAmountField = z
  .string()
  .regex(/^-?\d+(\.\d{1,2})?$/, { ...reportAs('invalid_number'), abort: true })
  .refine((amount) => !exceedsAmountLimit(amount), { ...reportAs('amount_too_large'), abort: true })
  .transform(normalizeMoney);
export const positiveAmountField = signedAmountField.refine(isPositive, reportAs('not_positive'));
export const nonNegativeAmountField = signedAmountField.refine(
  (amount) => !isNegative(amount),
  reportAs('too_small', 0),
);

/** A query string carries booleans as text; the typed client passes real ones. */
export const queryBooleanField = z.union([z.boolean(), z.stringbool()]);

export const moneySchema = z.string().regex(/^-?\d+\.\d{2}$/);
export const timestampSchema = z.iso.datetime();
export const fieldErrorCodeSchema = z.enum([...(Object.keys(ERRORS) as ErrorCode[]), ...VALUE_ERROR_CODES]);

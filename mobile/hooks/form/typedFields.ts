import { z } from 'zod';
import { parseAmount, parseQuantity, type ParseResult } from '@midmak/domain/rules/numbers';
import { isBlank } from '@midmak/domain/rules/text';

function createTypedField<Value>(parseText: (text: string) => ParseResult<Value>): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.ok) return result.value;
    context.addIssue(result.code);
    return z.NEVER;
  }) as z.ZodType<Value, string>;
}

/** These read a number as it was typed. Pipe them into the contract's field, which holds its rules. */
export const typedAmount = createTypedField(parseAmount);
export const typedQuantity = createTypedField(parseQuantity);
export const optionalTypedAmount = createTypedField<string | null>((text) =>
  isBlank(text) ? { ok: true, value: null } : parseAmount(text),
);

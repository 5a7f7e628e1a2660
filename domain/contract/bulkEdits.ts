import { z } from 'zod';
import { createIdListField, fieldErrorCodeSchema, idField, positiveAmountField } from './fields';
import { LIMITS } from './limits';
import { productFilterInput, productSchema } from './products';
import { idInput, type RouteTable } from './route';

const selectionInput = z.union([
  z.strictObject({ productIds: createIdListField(LIMITS.storeProducts).min(1) }),
  // Strict, because a misspelled filter would otherwise select every product.
  z.strictObject({ filter: z.strictObject(productFilterInput.shape) }),
]);
export type BulkSelection = z.output<typeof selectionInput>;

const actionInput = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('change_price'),
    direction: z.enum(['raise', 'lower']),
    mode: z.enum(['amount', 'percent']),
    value: positiveAmountField,
  }),
  z.object({ kind: z.literal('publish') }),
  z.object({ kind: z.literal('hide') }),
  z.object({ kind: z.literal('add_photo'), photoId: idField }),
]);
export type BulkAction = z.output<typeof actionInput>;

const editedValuesSchema = productSchema.pick({
  price: true,
  compareAtPrice: true,
  status: true,
  photoIds: true,
});

const namedProductSchema = productSchema
  .pick({ nameAr: true, nameEn: true, sku: true })
  .extend({ productId: idField });

/** The record describes its latest step: what the preview would do, what Apply did, or what Undo did. */
const bulkEditSchema = z
  .object({
    id: idField,
    status: z.enum(['previewed', 'applied', 'undone']),
    counts: z.object({ changed: z.int(), unchanged: z.int(), skipped: z.int() }),
    /** Some price changes by more than 50%. */
    hasLargeChange: z.boolean(),
    clearedCompareAtCount: z.int(),
    /** The first changed products. */
    rows: z.array(namedProductSchema.extend({ before: editedValuesSchema, after: editedValuesSchema })),
    /** The first products that cannot be changed, each with its cause. */
    skipped: z.array(namedProductSchema.extend({ code: fieldErrorCodeSchema, limit: z.int().optional() })),
  })
  .meta({ id: 'BulkEdit' });
export type BulkEdit = z.output<typeof bulkEditSchema>;

export const bulkEditRoutes = {
  previewBulkEdit: {
    method: 'POST',
    path: '/bulk-edits',
    access: 'store',
    status: 201,
    summary: 'Preview one action on the listed products, or on all that match a filter',
    input: z.object({ selection: selectionInput, action: actionInput }),
    output: bulkEditSchema,
  },
  applyBulkEdit: {
    method: 'POST',
    path: '/bulk-edits/{id}/apply',
    access: 'store',
    summary: 'Apply a bulk edit, once, to the products that still have the previewed values',
    input: idInput,
    output: bulkEditSchema,
  },
  undoBulkEdit: {
    method: 'POST',
    path: '/bulk-edits/{id}/undo',
    access: 'store',
    summary: 'Restore the values that a bulk edit replaced, where they have not changed since',
    input: idInput,
    output: bulkEditSchema,
  },
} satisfies RouteTable;

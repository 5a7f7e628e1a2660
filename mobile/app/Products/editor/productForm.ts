import { z } from 'zod';
import { optionalTypedAmount, typedAmount, typedQuantity } from '@/hooks/form/typedFields';
import type { AppForm } from '@/hooks/form/useAppForm';
import { getProductUpdate, type Edit } from '@/services/offline/edits';
import { type FieldError } from '@midmak/domain/contract/errors';
import { quantityField } from '@midmak/domain/contract/fields';
import {
  productFieldsInput,
  type ProductCreation,
  type ProductState,
  type ProductStatus,
  type ProductUpdate,
  type StockLine,
  type StockLineUpdate,
} from '@midmak/domain/contract/products';
import { createFieldUpdate } from '@midmak/domain/rules/productUpdates';
import {
  DEFAULT_LOW_STOCK_THRESHOLD,
  findStockLine,
  type WarehouseState,
} from '@midmak/domain/rules/stockLines';
import { isBlank } from '@midmak/domain/rules/text';

const { shape } = productFieldsInput;

/** Null for a warehouse that is not linked. Typing a quantity links it; a linked line's blank is an error. */
const lineSchema = z
  .object({ isLinked: z.boolean().optional(), quantity: z.string(), lowStockThreshold: z.string() })
  .transform(({ isLinked, ...line }) => (isLinked || !isBlank(line.quantity) ? line : null))
  .pipe(
    z
      .object({
        quantity: typedQuantity.pipe(quantityField),
        lowStockThreshold: typedQuantity.pipe(quantityField),
      })
      .nullable(),
  );

export const productFormSchema = productFieldsInput.omit({ status: true }).extend({
  category: z.string().pipe(shape.category),
  unit: z.string().pipe(shape.unit),
  price: typedAmount.pipe(shape.price),
  compareAtPrice: optionalTypedAmount.pipe(shape.compareAtPrice),
  // A photo has a local id until it is uploaded.
  photoIds: z.array(z.string()),
  /** Null while the switch is untouched, so that an edit never changes the status by itself. */
  isPublished: z.boolean().nullable(),
  stockLines: z.record(z.string(), lineSchema),
});

export type ProductFormValues = z.input<typeof productFormSchema>;
export type ProductFormOutput = z.output<typeof productFormSchema>;
export type ProductForm = AppForm<ProductFormValues, ProductFormOutput>;
type LineOutput = z.output<typeof lineSchema>;

export function getLineValues(line: StockLine | undefined): z.input<typeof lineSchema> {
  return {
    isLinked: line !== undefined,
    quantity: String(line?.quantity ?? ''),
    lowStockThreshold: String(line?.lowStockThreshold ?? DEFAULT_LOW_STOCK_THRESHOLD),
  };
}

export function getFormValues(
  product: ProductState | null,
  warehouses: readonly WarehouseState[],
): ProductFormValues {
  // `warehouses` may be older than `product`. A line that is left out of the form would be saved as unlinked.
  const linkedIds = product?.stockLines.map((line) => line.warehouseId) ?? [];
  const warehouseIds = [...warehouses.map(({ id }) => id), ...linkedIds];
  return {
    nameAr: product?.nameAr ?? '',
    nameEn: product?.nameEn ?? '',
    category: product?.category ?? '',
    unit: product?.unit ?? '',
    price: product?.price ?? '',
    compareAtPrice: product?.compareAtPrice ?? '',
    sku: product?.sku ?? '',
    description: product?.description ?? '',
    photoIds: product?.photoIds ?? [],
    isPublished: null,
    stockLines: Object.fromEntries(
      warehouseIds.map((id) => [id, getLineValues(product ? findStockLine(product, id) : undefined)]),
    ),
  };
}

/** A copy keeps the warehouses, and takes neither the SKU nor the stock. */
export function copyProduct(product: ProductState): ProductState {
  return {
    ...product,
    sku: '',
    stockLines: product.stockLines.map((line) => ({ ...line, quantity: 0, reserved: 0 })),
  };
}

export function buildCreation(
  id: string,
  { isPublished, stockLines, ...fields }: ProductFormOutput,
  warehouses: readonly WarehouseState[],
): ProductCreation {
  return {
    ...fields,
    id,
    status: isPublished ? 'published' : 'draft',
    stockLines: warehouses.flatMap(({ id: warehouseId }) =>
      stockLines[warehouseId] ? [{ warehouseId, ...stockLines[warehouseId] }] : [],
    ),
  };
}

function buildLineUpdates(
  warehouseId: string,
  seenLine: StockLine | undefined,
  typedLine: LineOutput | undefined,
): StockLineUpdate[] {
  if (!seenLine) return typedLine ? [{ warehouseId, ...typedLine, expectedQuantity: null }] : [];
  // The form lets her unlink a line only after she has set its quantity to 0.
  const { quantity, lowStockThreshold } = typedLine ?? { ...seenLine, quantity: 0 };
  const changes = {
    ...(quantity !== seenLine.quantity && { quantity, expectedQuantity: seenLine.quantity }),
    ...(lowStockThreshold !== seenLine.lowStockThreshold && {
      lowStockThreshold,
      expectedLowStockThreshold: seenLine.lowStockThreshold,
    }),
  };
  return Object.keys(changes).length > 0 ? [{ warehouseId, ...changes }] : [];
}

function getNextStatus(status: ProductStatus, isPublished: boolean | null): ProductStatus {
  if (isPublished === null || status === 'hidden') return status;
  return isPublished ? 'published' : 'draft';
}

/** Only what differs from the product that she saw, each value with what it was. */
export function buildUpdate(
  seen: ProductState,
  { isPublished, stockLines, ...fields }: ProductFormOutput,
  warehouses: readonly WarehouseState[],
): ProductUpdate {
  const warehouseIds = warehouses.map(({ id }) => id).filter((id) => id in stockLines);
  // A queued edit may link a warehouse that has since been deleted, and for which the form has no line.
  const isUnlinked = (id: string): boolean =>
    stockLines[id] === null || !warehouses.some((warehouse) => warehouse.id === id);
  return {
    ...createFieldUpdate(seen, { ...fields, status: getNextStatus(seen.status, isPublished) }),
    stockLines: warehouseIds.flatMap((id) => buildLineUpdates(id, findStockLine(seen, id), stockLines[id])),
    unlinkedWarehouseIds: seen.stockLines.map((line) => line.warehouseId).filter(isUnlinked),
  };
}

/** The API names a line by its index in the edit, and the form by its warehouse. */
export function mapErrorPaths(errors: readonly FieldError[], edit: Edit): FieldError[] {
  const lines =
    edit.route === 'createProduct' ? edit.input.stockLines : (getProductUpdate(edit)?.stockLines ?? []);
  return errors.map((error) => {
    const apiPath = error.path === 'quantity' ? 'stockLines.0.quantity' : error.path;
    return {
      ...error,
      path: apiPath.replace(
        /^stockLines\.(\d+)/,
        (_match, index: string) => `stockLines.${lines[Number(index)]?.warehouseId}`,
      ),
    };
  });
}

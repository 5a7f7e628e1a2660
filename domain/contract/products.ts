import { z } from 'zod';
import { stripDirectionMarks } from '../rules/text';
import {
  createIdListField,
  createNullableTextField,
  createTextField,
  hasUniqueValues,
  idField,
  moneySchema,
  nameField,
  positiveAmountField,
  quantityField,
  queryBooleanField,
  searchField,
  timestampSchema,
} from './fields';
import { LIMITS } from './limits';
import { createPageSchema, idInput, pageInput, platformPageInput, type RouteTable } from './route';
import { reportAs } from './validation';

export const UNITS = ['bag', 'ton', 'm2', 'm3', 'piece', 'meter'] as const;
export type Unit = (typeof UNITS)[number];

export const CATEGORIES = [
  'cement',
  'steel',
  'blocks',
  'aggregates',
  'tiles',
  'timber',
  'paint',
  'plumbing',
  'electrical',
  'insulation',
  'tools',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

const PRODUCT_STATUSES = ['published', 'draft', 'hidden'] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

/** The badge of a product, and the filter that finds it. */
export const DISPLAY_STATUSES = [...PRODUCT_STATUSES, 'out_of_stock'] as const;
export type DisplayStatus = (typeof DISPLAY_STATUSES)[number];

export const stockLineSchema = z
  .object({
    id: z.string(),
    productId: idField,
    warehouseId: idField,
    warehouseActive: z.boolean(),
    quantity: z.int(),
    reserved: z.int(),
    lowStockThreshold: z.int(),
  })
  .meta({ id: 'StockLine' });
export type StockLine = z.output<typeof stockLineSchema>;

export const productSchema = z
  .object({
    id: idField,
    storeId: idField,
    sequence: z.int(),
    nameAr: z.string(),
    nameEn: z.string().nullable(),
    category: z.enum(CATEGORIES),
    unit: z.enum(UNITS),
    price: moneySchema,
    compareAtPrice: moneySchema.nullable(),
    sku: z.string(),
    description: z.string(),
    photoIds: z.array(idField),
    photoUrls: z.array(z.string()),
    thumbnailUrl: z.string().nullable(),
    status: z.enum(PRODUCT_STATUSES),
    ratingAvg: z.number(),
    ratingCount: z.int(),
    stockLines: z.array(stockLineSchema),
    totalQuantity: z.int(),
    availableQuantity: z.int(),
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Product' });
export type Product = z.output<typeof productSchema>;

/** The fields that a seller edits. */
export const productFieldsInput = z.object({
  nameAr: nameField,
  nameEn: createNullableTextField(LIMITS.nameLength),
  category: z.enum(CATEGORIES),
  unit: z.enum(UNITS),
  price: positiveAmountField,
  compareAtPrice: positiveAmountField.nullable(),
  sku: createTextField(1, LIMITS.skuLength).overwrite(stripDirectionMarks).trim(),
  description: createTextField(0, LIMITS.descriptionLength),
  photoIds: createIdListField(LIMITS.productPhotos),
  status: z.enum(PRODUCT_STATUSES),
});
export type ProductFields = z.output<typeof productFieldsInput>;
export type ProductFieldName = keyof ProductFields;
export const PRODUCT_FIELD_NAMES: ProductFieldName[] = productFieldsInput.keyof().options;

/** The part of a product that the rules read and write. */
export interface ProductState extends ProductFields {
  id: string;
  stockLines: StockLine[];
}

/** The part of a product from which its availability follows. */
export type ProductStock = Pick<ProductState, 'id' | 'status' | 'stockLines'>;

function createLineListField<Line extends z.ZodType<{ warehouseId: string }>>(
  lineField: Line,
): z.ZodArray<Line> {
  return z
    .array(lineField)
    .max(LIMITS.storeWarehouses)
    .refine((lines) => hasUniqueValues(lines.map((line) => line.warehouseId)), reportAs('duplicate'));
}

const { shape: fields } = productFieldsInput;

const productCreationInput = productFieldsInput.extend({
  id: idField.optional(),
  nameEn: fields.nameEn.default(null),
  compareAtPrice: fields.compareAtPrice.default(null),
  description: fields.description.default(''),
  photoIds: fields.photoIds.default([]),
  status: fields.status.default('draft'),
  stockLines: createLineListField(
    z.object({ warehouseId: idField, quantity: quantityField, lowStockThreshold: quantityField.optional() }),
  ).default([]),
});
export type ProductCreation = z.output<typeof productCreationInput> & { id: string };

/** `expectedQuantity` is required with `quantity`, and is null for a new link. */
const stockLineUpdateInput = z.object({
  warehouseId: idField,
  quantity: quantityField.optional(),
  expectedQuantity: quantityField.nullable().optional(),
  lowStockThreshold: quantityField.optional(),
  expectedLowStockThreshold: quantityField.optional(),
});
export type StockLineUpdate = z.output<typeof stockLineUpdateInput>;

const productUpdateInput = productFieldsInput.partial().extend({
  id: idField,
  expected: productFieldsInput.partial().default({}),
  stockLines: createLineListField(stockLineUpdateInput).default([]),
  unlinkedWarehouseIds: createIdListField(LIMITS.storeWarehouses).default([]),
});
export type ProductUpdate = z.output<typeof productUpdateInput>;

export const productFilterInput = z.object({
  q: searchField,
  status: z.enum(DISPLAY_STATUSES).optional(),
  category: z.enum(CATEGORIES).optional(),
  warehouseId: idField.optional(),
  lowStock: queryBooleanField.optional(),
});
export type ProductFilter = z.output<typeof productFilterInput>;

export const productRoutes = {
  listProducts: {
    method: 'GET',
    path: '/products',
    access: 'store',
    summary: 'Search and list products, newest first',
    input: pageInput.extend(productFilterInput.shape),
    output: createPageSchema(productSchema),
  },
  createProduct: {
    method: 'POST',
    path: '/products',
    access: 'store',
    status: 201,
    summary: 'Add a product with its stock lines',
    input: productCreationInput,
    output: productSchema,
  },
  getProduct: {
    method: 'GET',
    path: '/products/{id}',
    access: 'store',
    summary: 'Read a product',
    input: idInput,
    output: productSchema,
  },
  updateProduct: {
    method: 'PUT',
    path: '/products/{id}',
    access: 'store',
    summary: 'Save the changed fields and stock lines, each with its expected value',
    input: productUpdateInput,
    output: productSchema,
  },
  deleteProduct: {
    method: 'DELETE',
    path: '/products/{id}',
    access: 'store',
    summary: 'Delete a product that has no open orders, and zero its stock',
    input: idInput,
    output: productSchema,
  },
  listPlatformProducts: {
    method: 'GET',
    path: '/platform/products',
    access: 'platform',
    summary: 'List published products with what is available',
    input: platformPageInput.extend({
      q: searchField,
      status: z.enum(['published', 'out_of_stock']).optional(),
    }),
    output: createPageSchema(productSchema),
  },
  getPlatformProduct: {
    method: 'GET',
    path: '/platform/products/{id}',
    access: 'platform',
    summary: 'Read a published product',
    input: idInput,
    output: productSchema,
  },
} satisfies RouteTable;

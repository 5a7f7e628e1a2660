import { z } from 'zod';
import { fieldErrorCodeSchema, idField } from './fields';
import { LIMITS } from './limits';
import { CATEGORIES, UNITS } from './products';
import { idInput, type RouteTable } from './route';

/**
 * The fields that a column can hold. `price` is the regular price where the row has a lower `salePrice`.
 * `quantity` goes to the warehouse of the option `warehouseId`.
 */
export const IMPORT_FIELDS = [
  'sku',
  'nameAr',
  'price',
  'unit',
  'quantity',
  'category',
  'nameEn',
  'salePrice',
  'compareAtPrice',
  'description',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

const importFieldSchema = z.enum(IMPORT_FIELDS);

/** One of the preview's `headings`, or null for "no column". */
const headingChoiceSchema = z.string().nullable();

const importOptionsInput = z.object({
  /** A field or a warehouse that is left out is matched by its usual names. */
  columns: z.partialRecord(importFieldSchema, headingChoiceSchema).optional(),
  warehouseColumns: z.record(idField, headingChoiceSchema).optional(),
  /** One of the preview's `sheetNames`. The default is the first sheet with known headings. */
  sheetName: z.string().optional(),
  defaultUnit: z.enum(UNITS).optional(),
  defaultCategory: z.enum(CATEGORIES).optional(),
  warehouseId: idField.optional(),
  setStock: z.boolean().optional(),
  /** A WHATWG label, such as `windows-1256`. */
  encoding: z.string().max(40).optional(),
});
export type ImportOptions = z.output<typeof importOptionsInput>;

/** A multipart body carries the options as JSON text. Other text is left for the schema to refuse. */
function parseJsonText(value: ImportOptions | string): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

const importCountsSchema = z.object({
  create: z.int(),
  update: z.int(),
  unchanged: z.int(),
  invalid: z.int(),
});
export type ImportCounts = z.output<typeof importCountsSchema>;

const importProblemSchema = z
  .object({
    /** The sheet's own row number. */
    row: z.int(),
    path: importFieldSchema,
    code: fieldErrorCodeSchema,
    limit: z.int().optional(),
    /** The start of the cell's text; for a skipped row, its SKU. */
    value: z.string(),
  })
  .meta({ id: 'ImportProblem' });
export type ImportProblem = z.output<typeof importProblemSchema>;

/** Amounts have two decimals, and a unit or a category is its code. */
const valueChangeSchema = z.object({
  path: importFieldSchema,
  /** Set where `path` is `quantity`. */
  warehouseId: idField.optional(),
  before: z.string().nullable(),
  after: z.string().nullable(),
});
export type ValueChange = z.output<typeof valueChangeSchema>;

const importSampleSchema = z.object({
  row: z.int(),
  kind: z.enum(['create', 'update']),
  sku: z.string(),
  nameAr: z.string(),
  nameEn: z.string().nullable(),
  changes: z.array(valueChangeSchema),
});
export type ImportSample = z.output<typeof importSampleSchema>;

const importPreviewSchema = z
  .object({
    id: idField,
    /** The sheet that was read, and all of the workbook's sheets with data. null and empty for CSV. */
    sheetName: z.string().nullable(),
    sheetNames: z.array(z.string()),
    headingRow: z.int(),
    headings: z.array(z.string()),
    columns: z.record(importFieldSchema, headingChoiceSchema),
    /** The quantity column of each warehouse of the store. */
    warehouseColumns: z.record(idField, headingChoiceSchema),
    /** Required fields with no column: `sku`, and for new rows `nameAr`, `price` and, with no default, `unit`. */
    missingFields: z.array(importFieldSchema),
    /** The file has a quantity column, and no warehouse was chosen for it. */
    quantitiesLeftOut: z.boolean(),
    counts: importCountsSchema,
    problems: z.array(importProblemSchema),
    /** The first new rows and the first changed rows. */
    samples: z.array(importSampleSchema),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.output<typeof importPreviewSchema>;

const importResultSchema = z
  .object({
    id: idField,
    /** `create` and `update` count the rows that were written. `invalid` includes the skipped rows. */
    counts: importCountsSchema,
    /** One entry for each row that was valid in the preview and no longer applies. */
    skipped: z.array(importProblemSchema),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.output<typeof importResultSchema>;

export const importRoutes = {
  previewImport: {
    method: 'POST',
    path: '/imports',
    access: 'store',
    status: 201,
    summary: 'Read an XLSX or CSV file of products, and preview what it would change',
    maxFileBytes: LIMITS.importBytes,
    input: z.object({ options: z.preprocess(parseJsonText, importOptionsInput).default({}) }),
    output: importPreviewSchema,
  },
  applyImport: {
    method: 'POST',
    path: '/imports/{id}/apply',
    access: 'store',
    summary: 'Apply a previewed import, once, skipping the rows whose values changed since',
    input: idInput,
    output: importResultSchema,
  },
} satisfies RouteTable;

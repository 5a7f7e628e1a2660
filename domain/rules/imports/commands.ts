import { ApiError, type FieldError } from '../../contract/errors';
import { nameField } from '../../contract/fields';
import { IMPORT_FIELDS, type ImportField } from '../../contract/imports';
import type { ProductCreation, ProductState, ProductUpdate } from '../../contract/products';
import type { ProductChange } from '../products';
import { createFieldUpdate } from '../productUpdates';
import { planProductCreation, planProductUpdate } from '../productWrites';
import { findStockLine, type WarehouseState } from '../stockLines';
import { collapseSpaces } from './cells';
import type { Layout } from './layout';
import type { RowReader } from './rowReader';

/** What one row writes. A preview stores its commands, and Apply plans them again. */
export type ImportCommand = { row: number; sku: string } & ProductWrite;
type ProductWrite = { creation: ProductCreation } | { update: ProductUpdate };

/** The store's present state, as far as a batch of rows needs it. */
export interface ImportFacts {
  warehouses: readonly WarehouseState[];
  findProductBySku(sku: string): ProductState | undefined;
  idsWithOpenOrders: ReadonlySet<string>;
}

type CommandResult = { change: ProductChange } | { error: FieldError & { path: ImportField } };

/** How a spreadsheet program saves a long number, such as a barcode, after dropping its digits. */
const SCIENTIFIC_NOTATION = /^\d[.,]\d+E\+\d+$/i;

/** Control characters other than tab and line feed, and the other characters that a workbook drops. */
const CHARACTERS_LOST_IN_SHEETS = /(?![\t\n])[\p{Cc}\p{Noncharacter_Code_Point}\uFFFD]/gu;

/** Returns undefined, with a problem on `reader`, where a required value is missing. */
export function readCreation(
  reader: RowReader,
  { options }: Layout,
  identity: { id: string; sku: string },
): ProductWrite | undefined {
  const { nameEn = null, compareAtPrice = null, description = '', ...fields } = reader.readFields();
  const {
    nameAr = nameField.safeParse(nameEn).data,
    price,
    unit = options.defaultUnit,
    category = options.defaultCategory,
  } = fields;
  const stockLines = reader.readQuantities();
  const { warehouseId } = options;
  if (warehouseId && !stockLines.some((line) => line.warehouseId === warehouseId)) {
    stockLines.push({ warehouseId, quantity: 0 });
  }

  if (SCIENTIFIC_NOTATION.test(identity.sku)) reader.addProblem('sku', { code: 'converted_cell' });
  const requiredValues = { nameAr, price, unit };
  for (const path of ['nameAr', 'price', 'unit'] as const) {
    const isReported = reader.problems.some((problem) => problem.path === path);
    if (!requiredValues[path] && !isReported) reader.addProblem(path, { code: 'required' });
  }
  if (!nameAr || !price || !unit) return undefined;

  const values = { nameAr, nameEn, price, compareAtPrice, unit, description, stockLines };
  return {
    creation: { ...identity, ...values, category: category ?? 'other', photoIds: [], status: 'draft' },
  };
}

/** Whether a cell differs from the saved text only by what an export and import lose. */
function isSameText(field: ImportField, cellText: string, savedText: string): boolean {
  const [first, second] = [cellText, savedText]
    .map((text) => text.replace(CHARACTERS_LOST_IN_SHEETS, '').trim())
    .map((text) => (field === 'description' ? text : collapseSpaces(text)));
  return first === second;
}

export function readUpdate(reader: RowReader, { options }: Layout, product: ProductState): ProductWrite {
  const fields = reader.readFields();
  for (const name of ['nameAr', 'nameEn', 'description'] as const) {
    if (isSameText(name, fields[name] ?? '', product[name] ?? '')) fields[name] = undefined;
  }
  const stockLines = (options.setStock ? reader.readQuantities() : [])
    .map((line) => ({
      ...line,
      expectedQuantity: findStockLine(product, line.warehouseId)?.quantity ?? null,
    }))
    .filter((line) => line.quantity !== line.expectedQuantity);
  const fieldUpdate = createFieldUpdate(product, { ...fields, category: fields.category ?? undefined });
  return { update: { ...fieldUpdate, stockLines } };
}

function getImportField(path: string): ImportField {
  if (path.startsWith('stockLines')) return 'quantity';
  return IMPORT_FIELDS.find((field) => field === path) ?? 'sku';
}

/** Applies the product rules to a command, and returns their first refusal instead of throwing it. */
export function planImportCommand(command: ImportCommand, facts: ImportFacts): CommandResult {
  const { warehouses } = facts;
  const product = facts.findProductBySku(command.sku);
  try {
    if ('creation' in command) {
      const productFacts = { warehouses, isSkuTaken: product !== undefined, hasOpenOrders: false };
      return { change: { before: null, after: planProductCreation(command.creation, productFacts) } };
    }
    if (product?.id !== command.update.id) return { error: { path: 'sku', code: 'product_changed' } };
    const productFacts = {
      warehouses,
      isSkuTaken: false,
      hasOpenOrders: facts.idsWithOpenOrders.has(product.id),
    };
    return { change: { before: product, after: planProductUpdate(product, command.update, productFacts) } };
  } catch (error) {
    const [field] = error instanceof ApiError ? error.fields : [];
    if (!field) throw error;
    return { error: { ...field, path: getImportField(field.path) } };
  }
}

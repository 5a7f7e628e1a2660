import type { z } from 'zod';
import { quantityField } from '../../contract/fields';
import type { ImportField, ImportProblem } from '../../contract/imports';
import { productFieldsInput, type Category, type ProductFields } from '../../contract/products';
import { decodeValueError, mapZodIssue, type ValueError } from '../../contract/validation';
import { isGreaterThan } from '../money';
import type { ParseResult } from '../numbers';
import {
  parseAmountCell,
  parseCategoryCell,
  parseNameCell,
  parseOptionalAmountCell,
  parseQuantityCell,
  parseTextCell,
  parseUnitCell,
  type CellFormat,
} from './cells';
import type { Layout, MatchedColumn } from './layout';
import { getCellText, isFilled, type Cell, type SheetRow } from './sheet';

const MAX_QUOTED_LENGTH = 64;

const { shape: schemas } = productFieldsInput;
const categorySchema = schemas.category.nullable();

/** A field is undefined where its column is missing, or its cell is blank or invalid. */
interface RowFields extends Partial<Omit<ProductFields, 'category' | 'sku' | 'photoIds' | 'status'>> {
  /** null stands for a category that is not one of ours. */
  category?: Category | null;
}

/** Reads the cells of one row. Each invalid cell that is read adds an entry to `problems`. */
export interface RowReader {
  problems: ImportProblem[];
  addProblem(path: ImportField, error: ValueError): void;
  readSku(): string | undefined;
  readFields(): RowFields;
  readQuantities(): { warehouseId: string; quantity: number }[];
}

function resolvePrices(regularPrice?: string, salePrice?: string, compareAtPrice?: string): RowFields {
  if (regularPrice && salePrice && isGreaterThan(regularPrice, salePrice)) {
    return { price: salePrice, compareAtPrice: regularPrice };
  }
  return { price: regularPrice ?? salePrice, compareAtPrice };
}

export function createRowReader(row: SheetRow, layout: Layout): RowReader {
  const problems: ImportProblem[] = [];

  function addProblem(
    path: ImportField,
    { code, limit }: ValueError,
    column = layout.fieldColumns.get(path),
  ): void {
    const value = getCellText(column && row.cells[column.index]).slice(0, MAX_QUOTED_LENGTH);
    problems.push({ row: row.number, path, code, limit, value });
  }

  function readValue<Value>(
    path: ImportField,
    parseCell: (cell: Cell, format: CellFormat) => ParseResult<unknown>,
    schema: z.ZodType<Value>,
    column: MatchedColumn | undefined = layout.fieldColumns.get(path),
  ): Value | undefined {
    const cell = column && row.cells[column.index];
    if (!column || !isFilled(cell)) return undefined;

    const parsed = parseCell(cell, { currency: layout.currency, hasDecimalCommas: column.hasDecimalCommas });
    if (!parsed.ok) addProblem(path, parsed, column);
    if (!parsed.ok || parsed.value === undefined) return undefined;

    const { data, error } = schema.safeParse(parsed.value, { error: mapZodIssue });
    const [issue] = error?.issues ?? [];
    if (issue) addProblem(path, decodeValueError(issue.message), column);
    return data;
  }

  return {
    problems,
    addProblem,
    readSku: () => readValue('sku', parseTextCell, schemas.sku),
    readFields: () => ({
      nameAr: readValue('nameAr', parseNameCell, schemas.nameAr),
      nameEn: readValue('nameEn', parseNameCell, schemas.nameEn),
      ...resolvePrices(
        readValue('price', parseAmountCell, schemas.price),
        readValue('salePrice', parseOptionalAmountCell, schemas.price),
        readValue('compareAtPrice', parseOptionalAmountCell, schemas.price),
      ),
      unit: readValue('unit', parseUnitCell, schemas.unit),
      category: readValue('category', parseCategoryCell, categorySchema),
      description: readValue('description', parseTextCell, schemas.description),
    }),
    readQuantities: () =>
      [...layout.quantityColumns].flatMap(([warehouseId, column]) => {
        const quantity = readValue('quantity', parseQuantityCell, quantityField, column);
        return quantity === undefined ? [] : [{ warehouseId, quantity }];
      }),
  };
}

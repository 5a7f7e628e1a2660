import type { Language } from '@midmak/domain/contract/accounts';
import type { ExportFormat } from '@midmak/domain/contract/exports';
import type { ImportField } from '@midmak/domain/contract/imports';
import type { Product } from '@midmak/domain/contract/products';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { HEADING_NAMES } from '@midmak/domain/rules/imports/headingNames';
import { CATEGORY_NAMES, UNIT_NAMES } from '@midmak/domain/rules/imports/valueNames';
import { listWarehouseHeadings } from '@midmak/domain/rules/imports/warehouseHeadings';
import { findStockLine } from '@midmak/domain/rules/stockLines';
import type { Context } from '../../context';
import type { FileStream } from '../../services';
import type { OutputCell } from '../../sheets/protocol';
import { writeWorkbook } from '../../sheets/workbooks';
import { writeCsv } from '../../sheets/writeCsv';
import { streamProducts } from '../products/queries';
import { loadWarehouses } from '../warehouses/queries';
import { createAmountCell, createLabelCell } from './cells';

interface ProductColumn {
  field: ImportField;
  width: number;
  getCell(product: Product, language: Language): OutputCell;
}

const PRODUCT_COLUMNS: ProductColumn[] = [
  { field: 'sku', width: 18, getCell: (product) => product.sku },
  { field: 'nameAr', width: 40, getCell: (product) => product.nameAr },
  { field: 'nameEn', width: 30, getCell: (product) => product.nameEn },
  {
    field: 'category',
    width: 14,
    getCell: (product, language) => CATEGORY_NAMES[product.category][language][0],
  },
  { field: 'unit', width: 12, getCell: (product, language) => UNIT_NAMES[product.unit][language][0] },
  { field: 'price', width: 14, getCell: (product) => createAmountCell(product.price) },
  { field: 'compareAtPrice', width: 18, getCell: (product) => createAmountCell(product.compareAtPrice) },
  { field: 'description', width: 40, getCell: (product) => product.description || null },
];

const QUANTITY_COLUMN_WIDTH = 26;
const SHEET_NAMES: Record<Language, string> = { ar: 'المنتجات', en: 'Products' };

/** The quantity is blank for a warehouse that the product is not linked to. */
function buildProductRow(
  product: Product,
  warehouses: readonly Warehouse[],
  language: Language,
): OutputCell[] {
  return [
    ...PRODUCT_COLUMNS.map((column) => column.getCell(product, language)),
    ...warehouses.map((warehouse) => findStockLine(product, warehouse.id)?.quantity ?? null),
  ];
}

function buildHeadingRow(warehouses: readonly Warehouse[], language: Language): OutputCell[] {
  return [
    ...PRODUCT_COLUMNS.map(({ field }) => HEADING_NAMES[field][language][0]),
    ...listWarehouseHeadings(warehouses).map(({ exported }) => exported[language]),
  ].map(createLabelCell);
}

export async function writeProductSheet(
  context: Context,
  storeId: string,
  { format, language }: { format: ExportFormat; language: Language },
): Promise<FileStream> {
  const warehouses = await loadWarehouses(context, storeId);

  async function* generateRows(): AsyncGenerator<OutputCell[][]> {
    yield [buildHeadingRow(warehouses, language)];
    for await (const products of streamProducts(context, storeId)) {
      yield products.map((product) => buildProductRow(product, warehouses, language));
    }
  }

  if (format === 'csv') return writeCsv(generateRows());
  const columnWidths = [
    ...PRODUCT_COLUMNS.map(({ width }) => width),
    ...warehouses.map(() => QUANTITY_COLUMN_WIDTH),
  ];
  return writeWorkbook(
    { name: SHEET_NAMES[language], isRightToLeft: language === 'ar', columnWidths, frozenRowCount: 1 },
    generateRows(),
  );
}

import { IMPORT_FIELDS, type ImportField } from '../../contract/imports';
import { hasDecimalComma } from './cells';
import { matchColumns, type ImportSettings } from './columns';
import { findMode, isFilled, type SheetRow } from './sheet';
import type { Column, Table } from './table';

export interface MatchedColumn extends Column {
  hasDecimalCommas: boolean;
}

/** Everything that is needed to read one row of a table. */
export interface Layout extends ImportSettings {
  fieldColumns: Map<ImportField, MatchedColumn>;
  /** The columns that belong to one warehouse, by its id. */
  warehouseColumns: Map<string, MatchedColumn>;
  /** `warehouseColumns`, and the `quantity` column under the chosen warehouse if that has none of its own. */
  quantityColumns: Map<string, MatchedColumn>;
  isCsv: boolean;
  headingCellCount: number;
  usualCellCount: number;
}

export function buildLayout(table: Table, settings: ImportSettings): Layout {
  const match = matchColumns(table.columns, settings);

  function pickColumns<Target extends string>(targets: readonly Target[]): Map<Target, MatchedColumn> {
    const columns = new Map<Target, MatchedColumn>();
    for (const target of targets) {
      const column = match.get(target);
      if (!column) continue;
      const hasDecimalCommas = table.rows.some((row) => hasDecimalComma(row.cells[column.index]));
      columns.set(target, { ...column, hasDecimalCommas });
    }
    return columns;
  }

  const fieldColumns = pickColumns(IMPORT_FIELDS);
  const warehouseColumns = pickColumns(settings.warehouses.map((warehouse) => warehouse.id));
  const quantityColumns = new Map(warehouseColumns);
  const { warehouseId } = settings.options;
  const quantityColumn = fieldColumns.get('quantity');
  if (warehouseId && quantityColumn && !quantityColumns.has(warehouseId)) {
    quantityColumns.set(warehouseId, quantityColumn);
  }
  return {
    ...settings,
    fieldColumns,
    warehouseColumns,
    quantityColumns,
    isCsv: table.sheetName === null,
    headingCellCount: table.headingRow.cells.length,
    usualCellCount: findMode(table.rows.map((row) => row.cells.length)).value,
  };
}

/** An unquoted separator in a CSV row, as in `1,250`, shifts the later values into the wrong columns. */
export function hasExtraCells(
  { cells }: SheetRow,
  { isCsv, headingCellCount, usualCellCount }: Layout,
): boolean {
  if (!isCsv || cells.length <= headingCellCount) return false;
  return cells.length > usualCellCount || cells.slice(headingCellCount).some(isFilled);
}

import { createFieldError } from '../../contract/errors';
import { IMPORT_FIELDS, type ImportOptions } from '../../contract/imports';
import type { Currency } from '../../contract/stores';
import { normalizeSearchText } from '../text';
import { hasOtherCurrency } from './currencies';
import { getHeadingKey, HEADING_NAMES, listPartialKeys } from './headingNames';
import { foldNames } from './names';
import type { Column } from './table';
import { listWarehouseHeadings, type NamedWarehouse } from './warehouseHeadings';

export interface ImportSettings {
  options: ImportOptions;
  warehouses: readonly NamedWarehouse[];
  currency: Currency;
}

/** The column of each target, which is an import field or a warehouse id. null is the choice "no column". */
type ColumnMatch = Map<string, Column | null>;

function assertWarehousesExist({ options, warehouses }: ImportSettings): void {
  const isKnown = (id: string): boolean => warehouses.some((warehouse) => warehouse.id === id);
  if (options.warehouseId && !isKnown(options.warehouseId)) {
    throw createFieldError('options.warehouseId', 'warehouse_not_found');
  }
  if (!Object.keys(options.warehouseColumns ?? {}).every(isKnown)) {
    throw createFieldError('options.warehouseColumns', 'warehouse_not_found');
  }
}

function getChosenColumn(columns: readonly Column[], heading: string, path: string): Column {
  const foldedHeading = normalizeSearchText(heading);
  const column =
    columns.find((other) => other.heading === heading) ??
    columns.find((other) => normalizeSearchText(other.heading) === foldedHeading);
  if (!column) throw createFieldError(path, 'column_not_found');
  return column;
}

function matchChosenColumns(columns: readonly Column[], options: ImportOptions): ColumnMatch {
  const match: ColumnMatch = new Map();
  for (const option of ['columns', 'warehouseColumns'] as const) {
    for (const [target, heading] of Object.entries(options[option] ?? {})) {
      const path = `options.${option}.${target}`;
      match.set(target, heading === null ? null : getChosenColumn(columns, heading, path));
    }
  }
  return match;
}

/** Takes the seller's choices, then matches the other columns by name, the surest kind of name first. */
export function matchColumns(columns: readonly Column[], settings: ImportSettings): ColumnMatch {
  assertWarehousesExist(settings);
  const match = matchChosenColumns(columns, settings.options);
  const chosenColumns = [...match.values()];
  let candidates = columns
    .filter((column) => !chosenColumns.includes(column))
    .map((column) => ({ column, key: getHeadingKey(column.heading) }));

  function assignColumn(target: string, column: Column | undefined): void {
    if (!column || match.has(target)) return;
    match.set(target, column);
    candidates = candidates.filter((candidate) => candidate.column !== column);
  }

  function findByKey(keys: readonly string[]): Column | undefined {
    return keys.flatMap((key) => candidates.filter((candidate) => candidate.key === key))[0]?.column;
  }

  /** Between `Price (retail)` and `Price (wholesale)`, the seller chooses. */
  function findByPartialKey(keys: readonly string[]): Column | undefined {
    const found = candidates.filter(({ column }) =>
      listPartialKeys(column.heading).some((key) => keys.includes(key)),
    );
    return found.length === 1 ? found[0]?.column : undefined;
  }

  const warehouses = listWarehouseHeadings(settings.warehouses);
  for (const { warehouseId, exportedKeys } of warehouses) assignColumn(warehouseId, findByKey(exportedKeys));
  candidates = candidates.filter(({ column }) => !hasOtherCurrency(column.heading, settings.currency));
  for (const field of IMPORT_FIELDS) assignColumn(field, findByKey(foldNames(HEADING_NAMES[field])));
  for (const { warehouseId, typedKeys } of warehouses) assignColumn(warehouseId, findByKey(typedKeys));
  for (const field of IMPORT_FIELDS) assignColumn(field, findByPartialKey(foldNames(HEADING_NAMES[field])));
  return match;
}

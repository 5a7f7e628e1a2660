import { IMPORT_FIELDS, type ImportField, type ImportPreview } from '../../contract/imports';
import { getSkuKey } from '../products';
import { isEmptyUpdate } from '../productUpdates';
import {
  planImportCommand,
  readCreation,
  readUpdate,
  type ImportCommand,
  type ImportFacts,
} from './commands';
import { hasExtraCells, type Layout } from './layout';
import { createRowReader, type RowReader } from './rowReader';
import { buildSample } from './samples';
import type { SheetRow } from './sheet';

const MAX_SAMPLES_PER_KIND = 50;
const MAX_PROBLEMS_PER_ROW = 4;

type RowTotals = Pick<ImportPreview, 'counts' | 'problems' | 'samples'>;
type MatchSummary = Pick<
  ImportPreview,
  'columns' | 'warehouseColumns' | 'missingFields' | 'quantitiesLeftOut'
>;

/** Checks a table's rows batch by batch, in the sheet's order. */
interface PreviewBuilder {
  /** Returns the commands of the rows that create or change a product. */
  addRows(rows: readonly SheetRow[], facts: ImportFacts): ImportCommand[];
  getSummary(): RowTotals & MatchSummary;
}

export function listSkus(rows: readonly SheetRow[], layout: Layout): string[] {
  return rows.flatMap((row) => createRowReader(row, layout).readSku() ?? []);
}

function listMissingFields({ fieldColumns, options }: Layout, { problems }: RowTotals): ImportField[] {
  const requiredFields: ImportField[] = [
    'sku',
    'nameAr',
    'price',
    ...(options.defaultUnit ? [] : ['unit' as const]),
  ];
  const missingFields = requiredFields.filter((field) => !fieldColumns.has(field));
  // Until the rows have SKUs, any of them may be new.
  if (missingFields.includes('sku')) return missingFields;
  return missingFields.filter((field) => problems.some((problem) => problem.path === field));
}

function summarizeMatch(layout: Layout, totals: RowTotals): MatchSummary {
  const { fieldColumns, warehouseColumns, quantityColumns, warehouses } = layout;
  const quantityColumn = fieldColumns.get('quantity');
  return {
    columns: Object.fromEntries(
      IMPORT_FIELDS.map((field) => [field, fieldColumns.get(field)?.heading ?? null]),
    ) as ImportPreview['columns'],
    warehouseColumns: Object.fromEntries(
      warehouses.map(({ id }) => [id, warehouseColumns.get(id)?.heading ?? null]),
    ),
    missingFields: listMissingFields(layout, totals),
    quantitiesLeftOut:
      quantityColumn !== undefined && ![...quantityColumns.values()].includes(quantityColumn),
  };
}

export function createPreviewBuilder(layout: Layout, createId: () => string): PreviewBuilder {
  const totals: RowTotals = {
    counts: { create: 0, update: 0, unchanged: 0, invalid: 0 },
    problems: [],
    samples: [],
  };
  const seenSkuKeys = new Set<string>();

  /** Returns undefined, with a problem on `reader`, for a row that identifies no product. */
  function readUniqueSku(row: SheetRow, reader: RowReader): string | undefined {
    const sku = reader.readSku();
    if (reader.problems.length > 0) return undefined;
    if (hasExtraCells(row, layout)) reader.addProblem('sku', { code: 'extra_cells' });
    else if (!sku) reader.addProblem('sku', { code: 'required' });
    else if (seenSkuKeys.has(getSkuKey(sku))) reader.addProblem('sku', { code: 'duplicate' });
    if (sku) seenSkuKeys.add(getSkuKey(sku));
    return reader.problems.length > 0 ? undefined : sku;
  }

  function readCommand(row: SheetRow, reader: RowReader, facts: ImportFacts): ImportCommand | undefined {
    const sku = readUniqueSku(row, reader);
    if (!sku) return undefined;
    const product = facts.findProductBySku(sku);
    const write = product
      ? readUpdate(reader, layout, product)
      : readCreation(reader, layout, { id: createId(), sku });
    return write && reader.problems.length === 0 ? { row: row.number, sku, ...write } : undefined;
  }

  function countInvalidRow(reader: RowReader): undefined {
    totals.counts.invalid += 1;
    totals.problems.push(...reader.problems.slice(0, MAX_PROBLEMS_PER_ROW));
  }

  function addRow(row: SheetRow, facts: ImportFacts): ImportCommand | undefined {
    const reader = createRowReader(row, layout);
    const command = readCommand(row, reader, facts);
    if (!command) return countInvalidRow(reader);
    if ('update' in command && isEmptyUpdate(command.update)) {
      totals.counts.unchanged += 1;
      return undefined;
    }

    const result = planImportCommand(command, facts);
    if ('error' in result) {
      reader.addProblem(result.error.path, result.error);
      return countInvalidRow(reader);
    }
    const kind = result.change.before ? 'update' : 'create';
    totals.counts[kind] += 1;
    if (totals.counts[kind] <= MAX_SAMPLES_PER_KIND)
      totals.samples.push(buildSample(row.number, result.change));
    return command;
  }

  return {
    addRows: (rows, facts) => rows.flatMap((row) => addRow(row, facts) ?? []),
    getSummary: () => ({ ...summarizeMatch(layout, totals), ...totals }),
  };
}

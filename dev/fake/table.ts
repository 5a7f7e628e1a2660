import { requireRecord } from '@midmak/domain/contract/errors';
import type { Page, PageInput } from '@midmak/domain/contract/route';

/** An undefined value of the filter matches every row. */
function matchesFilter<Row extends object>(row: Row, filter: Partial<Row>): boolean {
  return Object.entries(filter).every(
    ([name, value]) => value === undefined || row[name as keyof Row] === value,
  );
}

/** Rows by id, in the order of their insertion. A row is replaced and never mutated. */
export class Table<Row extends { id: string }> {
  private readonly rows = new Map<string, Row>();
  private lastSequence = 0;

  takeSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  findRow(id: string, filter: Partial<Row> = {}): Row | undefined {
    const row = this.rows.get(id);
    return row && matchesFilter(row, filter) ? row : undefined;
  }

  /** Throws the error `not_found` where `findRow` finds nothing. */
  getRow(id: string, filter: Partial<Row> = {}): Row {
    return requireRecord(this.findRow(id, filter));
  }

  listRows(filter: Partial<Row> = {}): Row[] {
    return [...this.rows.values()].filter((row) => matchesFilter(row, filter));
  }

  saveRow(row: Row): Row {
    this.rows.set(row.id, row);
    return row;
  }

  updateRow(id: string, fields: Partial<Row>): Row {
    return this.saveRow({ ...this.getRow(id), ...fields });
  }

  deleteRows(filter: Partial<Row>): void {
    for (const { id } of this.listRows(filter)) this.rows.delete(id);
  }
}

/** One page, newest first, of rows that are given oldest first. */
export function cutPage<Row extends { sequence: number }>(
  rows: readonly Row[],
  { limit, cursor }: PageInput,
): Page<Row> {
  const remainingRows = rows.filter((row) => !cursor || row.sequence < Number(cursor)).reverse();
  const items = remainingRows.slice(0, limit);
  return { items, nextCursor: remainingRows.length > limit ? String(items.at(-1)?.sequence) : null };
}

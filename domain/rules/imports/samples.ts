import type { ImportSample, ValueChange } from '../../contract/imports';
import type { ProductChange } from '../products';
import { diffStockLines } from '../stockLines';

const SAMPLE_FIELDS = [
  'nameAr',
  'nameEn',
  'price',
  'compareAtPrice',
  'unit',
  'category',
  'description',
] as const;

function listValueChanges({ before, after }: ProductChange): ValueChange[] {
  const fieldChanges = SAMPLE_FIELDS.map((path) => ({
    path,
    before: before?.[path] || null,
    after: after[path] || null,
  }));
  const quantityChanges = diffStockLines(before, after).map((diff) => ({
    path: 'quantity' as const,
    warehouseId: diff.warehouseId,
    before: diff.before ? String(diff.quantityBefore) : null,
    after: String(diff.quantityAfter),
  }));
  return [...fieldChanges, ...quantityChanges].filter((change) => change.before !== change.after);
}

export function buildSample(row: number, change: ProductChange): ImportSample {
  const { sku, nameAr, nameEn } = change.after;
  return {
    row,
    kind: change.before ? 'update' : 'create',
    sku,
    nameAr,
    nameEn,
    changes: listValueChanges(change),
  };
}

import { useTranslation } from 'react-i18next';
import type { Change } from '@/components/ChangeLine';
import { useWarehouseName } from '@/hooks/queries/warehouses';
import { useFieldFormatter } from '@/hooks/useFieldFormatter';
import { formatNumber, formatSignedNumber } from '@/services/format';
import { getProductUpdate, type Edit } from '@/services/offline/edits';
import { PRODUCT_FIELD_NAMES, type ProductUpdate } from '@midmak/domain/contract/products';

function describeNumber(
  label: string,
  before: number | null | undefined,
  after: number | undefined,
): Change[] {
  if (after === undefined) return [];
  return [
    {
      label,
      before: typeof before === 'number' ? formatNumber(before) : undefined,
      after: formatNumber(after),
    },
  ];
}

/** The lines that tell the seller what a queued edit changes. */
export function useEditChanges(edit: Edit): Change[] {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  const getWarehouseName = useWarehouseName();

  function describeUpdate(update: ProductUpdate): Change[] {
    return [
      ...PRODUCT_FIELD_NAMES.filter((name) => update[name] !== undefined).map((name) => ({
        label: t(`productFields.${name}`),
        before: update.expected[name] === undefined ? undefined : formatField(update.expected, name),
        after: formatField(update, name),
      })),
      ...update.stockLines.flatMap((line) => [
        ...describeNumber(getWarehouseName(line.warehouseId), line.expectedQuantity, line.quantity),
        ...describeNumber(
          t('productFields.lowStockThreshold'),
          line.expectedLowStockThreshold,
          line.lowStockThreshold,
        ),
      ]),
      ...update.unlinkedWarehouseIds.map((id) => ({
        label: getWarehouseName(id),
        after: t('products.notLinked'),
      })),
    ];
  }

  if (edit.route === 'adjustStock') {
    const { warehouseId, reason, quantity } = edit.input;
    return [
      {
        label: getWarehouseName(warehouseId),
        after: formatSignedNumber(reason === 'received' ? quantity : -quantity),
      },
    ];
  }
  if (edit.route === 'createProduct') {
    const { id, sku, price, photoIds, stockLines } = edit.input;
    const quantities = stockLines.map(({ warehouseId, quantity }) => ({ warehouseId, quantity }));
    return describeUpdate({
      id,
      sku,
      price,
      photoIds,
      stockLines: quantities,
      expected: {},
      unlinkedWarehouseIds: [],
    });
  }
  const update = getProductUpdate(edit);
  return update ? describeUpdate(update) : [];
}

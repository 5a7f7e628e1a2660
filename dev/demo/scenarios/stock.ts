import type { StockAdjustment } from '@midmak/domain/contract/stock';
import type { WarehouseKey } from '../catalogue/demoProduct';
import type { SeedContext } from '../seedContext';
import type { Scenario } from '../timeline';

interface DemoAdjustment extends Pick<StockAdjustment, 'reason' | 'quantity' | 'note'> {
  daysAgo: number;
  sku: string;
  warehouse: WarehouseKey;
}

/** Oldest first. */
const ADJUSTMENTS: DemoAdjustment[] = [
  {
    daysAgo: 45,
    sku: 'CEM-OPC-50',
    warehouse: 'yard',
    reason: 'received',
    quantity: 600,
    note: 'تريلا من المصنع، سند 4471',
  },
  {
    daysAgo: 39,
    sku: 'BLK-HOL-20',
    warehouse: 'branch',
    reason: 'written_off',
    quantity: 85,
    note: 'كسر أثناء التحميل',
  },
  {
    daysAgo: 31,
    sku: 'RB-12',
    warehouse: 'yard',
    reason: 'received',
    quantity: 24,
    note: 'توريد الشهر، سند 5120',
  },
  {
    daysAgo: 19,
    sku: 'CEM-OPC-50',
    warehouse: 'yard',
    reason: 'written_off',
    quantity: 18,
    note: 'أكياس تحجرت بعد المطر',
  },
  { daysAgo: 12, sku: 'TIL-POR-60', warehouse: 'showroom', reason: 'received', quantity: 288, note: null },
  {
    daysAgo: 4,
    sku: 'CEM-OPC-50',
    warehouse: 'yard',
    reason: 'received',
    quantity: 600,
    note: 'تريلا من المصنع، سند 4906',
  },
];

export async function* simulateStockMovements(context: SeedContext): Scenario {
  const { seller, getProduct, getWarehouseId, getPastTime } = context;
  for (const { daysAgo, sku, warehouse, ...fields } of ADJUSTMENTS) {
    yield getPastTime(daysAgo, 7.25);
    await seller.callRoute('adjustStock', {
      ...fields,
      productId: getProduct(sku).id,
      warehouseId: getWarehouseId(warehouse),
    });
  }

  yield getPastTime(3, 10.5);
  await seller.callRoute('transferStock', {
    productId: getProduct('CEM-OPC-50').id,
    fromWarehouseId: getWarehouseId('yard'),
    toWarehouseId: getWarehouseId('branch'),
    quantity: 400,
  });
}

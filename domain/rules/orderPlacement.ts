import {
  ApiError,
  assertNoFieldErrors,
  createFieldError,
  requireRecord,
  type FieldError,
} from '../contract/errors';
import type { OrderItem, OrderPlacement } from '../contract/orders';
import type { ProductState } from '../contract/products';
import type { Warehouse } from '../contract/warehouses';
import { exceedsAmountLimit, isGreaterThan, multiplyMoney, sumMoney } from './money';
import { sumOrderedQuantity } from './orders';
import { getDisplayStatus } from './products';
import { findStockLine, getLineAvailability } from './stockLines';
import { normalizeSearchText } from './text';

const FIRST_ORDER_NUMBER = 1001;

type PlannedItem = Omit<OrderItem, 'orderId' | 'warehouseName'>;

interface PlacementFacts {
  products: readonly ProductState[];
  warehouses: readonly Pick<Warehouse, 'id' | 'city'>[];
  /** The number of orders that the store has had. */
  orderCount: number;
}

export interface OrderPlan {
  number: string;
  items: PlannedItem[];
  subtotal: string;
  total: string;
}

function findItemErrors(placement: OrderPlacement, products: readonly ProductState[]): FieldError[] {
  return placement.items.flatMap((item, index): FieldError[] => {
    const product = products.find(({ id }) => id === item.productId);
    if (!product || getDisplayStatus(product) !== 'published') {
      return [{ path: `items.${index}.productId`, code: 'product_unavailable' }];
    }
    if (item.warehouseId && !findStockLine(product, item.warehouseId)) {
      return [{ path: `items.${index}.warehouseId`, code: 'warehouse_not_linked' }];
    }
    return [];
  });
}

/** An active warehouse in the buyer's city that can fill the item, else the fullest active one. */
function chooseWarehouseId(
  product: ProductState,
  qty: number,
  localWarehouseIds: readonly string[],
  earlierItems: readonly PlannedItem[],
): string {
  const candidates = product.stockLines
    .filter((line) => line.warehouseActive)
    .map((line) => ({
      id: line.warehouseId,
      available: getLineAvailability(line) - sumOrderedQuantity(earlierItems, line),
    }))
    .sort((first, second) => second.available - first.available);
  const localCandidate = candidates.find(
    ({ id, available }) => available >= qty && localWarehouseIds.includes(id),
  );
  return requireRecord(localCandidate ?? candidates[0]).id;
}

function planItems(placement: OrderPlacement, { products, warehouses }: PlacementFacts): PlannedItem[] {
  const buyerCity = normalizeSearchText(placement.buyerCity);
  const localWarehouseIds = warehouses
    .filter(({ city }) => normalizeSearchText(city) === buyerCity)
    .map(({ id }) => id);

  const items: PlannedItem[] = [];
  for (const [index, { productId, qty, warehouseId, unitPrice }] of placement.items.entries()) {
    const product = requireRecord(products.find(({ id }) => id === productId));
    if (unitPrice !== undefined && unitPrice !== product.price) {
      throw new ApiError('price_changed', {
        fields: [{ path: `items.${index}.unitPrice`, code: 'price_changed' }],
        current: product,
      });
    }
    items.push({
      productId,
      warehouseId: warehouseId ?? chooseWarehouseId(product, qty, localWarehouseIds, items),
      nameSnapshot: product.nameAr,
      nameEnSnapshot: product.nameEn,
      sku: product.sku,
      unit: product.unit,
      qty,
      unitPrice: product.price,
    });
  }
  return items;
}

export function planOrderPlacement(placement: OrderPlacement, facts: PlacementFacts): OrderPlan {
  assertNoFieldErrors(findItemErrors(placement, facts.products));
  const items = planItems(placement, facts);
  const subtotal = sumMoney(items.map((item) => multiplyMoney(item.unitPrice, item.qty)));
  const total = sumMoney([subtotal, placement.deliveryFee]);
  if (exceedsAmountLimit(total)) throw createFieldError('items', 'amount_too_large');
  if (isGreaterThan(placement.commission, total))
    throw createFieldError('commission', 'commission_exceeds_total');
  return { number: String(FIRST_ORDER_NUMBER + facts.orderCount), items, subtotal, total };
}

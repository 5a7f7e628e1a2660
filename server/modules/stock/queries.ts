import type { Page } from '@midmak/domain/contract/route';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import type { StockMovement } from '@midmak/domain/contract/stock';
import type { Context } from '../../context';
import { lookUpRow } from '../../db/expressions';
import { fetchPage } from '../../db/pagination';

export function listStockMovements(
  { db }: Context,
  storeId: string,
  input: ParsedInput<'listStockMovements'>,
): Promise<Page<StockMovement>> {
  let query = db
    .selectFrom('stockMovements')
    .crossJoinLateral(lookUpRow('products', 'stockMovements.productId'))
    .crossJoinLateral(lookUpRow('warehouses', 'stockMovements.warehouseId'))
    .leftJoinLateral(lookUpRow('orders', 'stockMovements.orderId'), (join) => join.onTrue())
    .select(['stockMovements.id', 'productId', 'warehouseId', 'reason', 'stockMovements.note', 'orderId'])
    .select(['quantityBefore', 'quantityAfter', 'byUid', 'at', 'nameAr', 'nameEn', 'unit'])
    .select(['warehouses.name as warehouseName', 'orders.number as orderNumber', 'stockMovements.sequence'])
    .where('stockMovements.storeId', '=', storeId);
  if (input.productId) query = query.where('productId', '=', input.productId);
  if (input.warehouseId) query = query.where('warehouseId', '=', input.warehouseId);
  return fetchPage(query, 'stockMovements', input);
}

import { sql, type RawBuilder } from 'kysely';
import type { ProductState, ProductStock } from '@midmak/domain/contract/products';
import {
  getAvailableQuantity,
  getDisplayStatus,
  getProductSearchText,
  getSkuKey,
  isLowStock,
} from '@midmak/domain/rules/products';
import { selectJsonRows } from '../../db/expressions';
import type { Products } from '../../db/schema.generated';
import type { StoreTransaction } from '../../writes/storeWrite';

type AvailabilityColumns = Pick<Products, 'displayStatus' | 'isLowStock' | 'availableQuantity'>;
export type AvailabilityRow = AvailabilityColumns & { id: string };

const AVAILABILITY_COLUMN_TYPES = {
  displayStatus: 'product_display_status',
  isLowStock: 'boolean',
  availableQuantity: 'integer',
};

function deriveAvailabilityColumns(product: ProductStock): AvailabilityColumns {
  return {
    displayStatus: getDisplayStatus(product),
    isLowStock: isLowStock(product),
    availableQuantity: getAvailableQuantity(product),
  };
}

export function deriveAvailabilityRow(product: ProductStock): AvailabilityRow {
  return { id: product.id, ...deriveAvailabilityColumns(product) };
}

export function deriveProductColumns(
  product: ProductState,
): AvailabilityColumns & Pick<Products, 'skuKey' | 'searchText'> {
  return {
    skuKey: getSkuKey(product.sku),
    searchText: getProductSearchText(product),
    ...deriveAvailabilityColumns(product),
  };
}

/** Inserts or updates every column that follows from the products' state. */
export function buildProductUpsert(
  transaction: StoreTransaction,
  products: readonly ProductState[],
): RawBuilder<unknown> {
  const rows = products.map((product) => ({ ...product, ...deriveProductColumns(product) }));
  const source = selectJsonRows(rows, {
    id: 'uuid',
    nameAr: 'text',
    nameEn: 'text',
    category: 'product_category',
    unit: 'product_unit',
    price: 'numeric',
    compareAtPrice: 'numeric',
    sku: 'text',
    description: 'text',
    photoIds: 'uuid[]',
    status: 'product_status',
    skuKey: 'text',
    searchText: 'text',
    ...AVAILABILITY_COLUMN_TYPES,
  });
  return sql`
    insert into products (
      id, name_ar, name_en, category, unit, price, compare_at_price, sku, description, photo_ids, status,
      sku_key, search_text, display_status, is_low_stock, available_quantity, store_id, revision, updated_at
    )
    select source.*, ${transaction.storeId}, ${transaction.store.revision}, ${transaction.now} from ${source}
    on conflict (id, store_id) do update set
      name_ar = excluded.name_ar, name_en = excluded.name_en, category = excluded.category,
      unit = excluded.unit, price = excluded.price, compare_at_price = excluded.compare_at_price,
      sku = excluded.sku, description = excluded.description, photo_ids = excluded.photo_ids,
      status = excluded.status, sku_key = excluded.sku_key, search_text = excluded.search_text,
      display_status = excluded.display_status, is_low_stock = excluded.is_low_stock,
      available_quantity = excluded.available_quantity, revision = excluded.revision,
      updated_at = excluded.updated_at
  `;
}

/** With `any`, the only plan is a lookup for each row. An equality join may be planned to read all products. */
const isSourceRow = sql`products.id = any(array[source.id])`;

/** Updates only the columns that follow from the products' stock. */
export function buildAvailabilityUpdate(
  transaction: StoreTransaction,
  rows: readonly AvailabilityRow[],
): RawBuilder<unknown> {
  return sql`
    update products set
      display_status = "displayStatus", is_low_stock = "isLowStock", available_quantity = "availableQuantity",
      revision = ${transaction.store.revision}
    from ${selectJsonRows(rows, { id: 'uuid', ...AVAILABILITY_COLUMN_TYPES })} where ${isSourceRow}
  `;
}

/** Updates only the columns that a bulk edit can change. */
export function buildListingUpdate(
  transaction: StoreTransaction,
  products: readonly ProductState[],
): RawBuilder<unknown> {
  const rows = products.map((product) => {
    const { price, compareAtPrice, photoIds, status } = product;
    return { price, compareAtPrice, photoIds, status, ...deriveAvailabilityRow(product) };
  });
  const source = selectJsonRows(rows, {
    id: 'uuid',
    price: 'numeric',
    compareAtPrice: 'numeric',
    photoIds: 'uuid[]',
    status: 'product_status',
    ...AVAILABILITY_COLUMN_TYPES,
  });
  return sql`
    update products set
      price = source.price, compare_at_price = "compareAtPrice", photo_ids = "photoIds", status = source.status,
      display_status = "displayStatus", is_low_stock = "isLowStock", available_quantity = "availableQuantity",
      revision = ${transaction.store.revision}, updated_at = ${transaction.now}
    from ${source} where ${isSourceRow}
  `;
}

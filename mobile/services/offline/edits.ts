import type { ErrorBody } from '@midmak/domain/contract/errors';
import type { Product, ProductCreation, ProductState, ProductUpdate } from '@midmak/domain/contract/products';
import type { StockAdjustment, StockCount } from '@midmak/domain/contract/stock';
import {
  applyProductCreation,
  applyProductUpdate,
  createStockCountUpdate,
} from '@midmak/domain/rules/productUpdates';
import type { WarehouseState } from '@midmak/domain/rules/stockLines';
import { applyStockAdjustment } from '@midmak/domain/rules/stockWrites';

/** A write that can wait for a connection: a route's name with its input. */
export type Edit =
  | { route: 'createProduct'; input: ProductCreation }
  | { route: 'updateProduct'; input: ProductUpdate }
  | { route: 'deleteProduct'; input: { id: string } }
  | { route: 'setStockLine'; input: StockCount }
  | { route: 'adjustStock'; input: StockAdjustment };

export type ProductLabel = Pick<Product, 'id' | 'nameAr' | 'nameEn'>;

export interface OutboxEntry {
  sequence: number;
  idempotencyKey: string;
  product: ProductLabel;
  edit: Edit;
  savedAt: string;
  /** The server's rejection. It blocks the later entries of the same product. */
  error: ErrorBody | null;
  /** A request was made and got no response, so the server may have applied the edit. */
  isSent?: boolean;
  /**
   * The server's copy from before an adjustment was first sent. If the response is lost, a newer copy may
   * already include the adjustment, and applying it to that copy would show it twice.
   */
  baseProduct?: Product;
}

/** A product as the seller sees it: the server's copy with her queued edits applied. */
export interface LocalProduct extends ProductState, Pick<Product, 'sequence' | 'ratingAvg' | 'ratingCount'> {
  /** Absent when no edit is queued. */
  syncState?: 'queued' | 'failed';
}

/** Sorts a product that exists only on the phone above all of the server's. */
const LOCAL_SEQUENCE_START = 1e15;

/** The edit as a product update, or null if it is of another kind. */
export function getProductUpdate(edit: Edit): ProductUpdate | null {
  if (edit.route === 'setStockLine') return createStockCountUpdate(edit.input);
  return edit.route === 'updateProduct' ? edit.input : null;
}

function applyEntry(
  product: LocalProduct | null,
  { edit, sequence, error }: OutboxEntry,
  warehouses: readonly WarehouseState[],
): LocalProduct | null {
  if (!product) {
    if (edit.route !== 'createProduct') return null;
    return {
      ...applyProductCreation(edit.input, warehouses),
      sequence: LOCAL_SEQUENCE_START + sequence,
      ratingAvg: 0,
      ratingCount: 0,
    };
  }
  // A rejected difference would show a quantity that she never typed and the server never had.
  if (edit.route === 'adjustStock')
    return error ? product : applyStockAdjustment(product, edit.input, warehouses);
  const update = getProductUpdate(edit);
  return update ? applyProductUpdate(product, update, warehouses) : product;
}

/** `entries` are those of this product, oldest first. */
export function projectProduct(
  serverProduct: Product | null,
  entries: readonly OutboxEntry[],
  warehouses: readonly WarehouseState[],
): LocalProduct | null {
  if (entries.length === 0) return serverProduct;
  let product: LocalProduct | null = entries[0]?.baseProduct ?? serverProduct;
  for (const entry of entries) product = applyEntry(product, entry, warehouses);
  return product && { ...product, syncState: entries.some((entry) => entry.error) ? 'failed' : 'queued' };
}

/** A product whose deletion is blocked by a failed entry stays visible. */
export function isPendingDeletion(entries: readonly OutboxEntry[]): boolean {
  return (
    entries.some((entry) => entry.edit.route === 'deleteProduct') && entries.every((entry) => !entry.error)
  );
}

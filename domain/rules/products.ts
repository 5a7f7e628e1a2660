import type { DisplayStatus, Product, ProductFields, ProductState, ProductStock } from '../contract/products';
import { buildFileUrl } from '../contract/urls';
import { findStockLine, getLineAvailability, isLineLow } from './stockLines';
import { normalizeDigits, normalizeSearchText } from './text';

/** A product before and after a write. `before` is null for a new product. */
export interface ProductChange<State = ProductState> {
  before: State | null;
  after: State;
}

export function getTotalQuantity(product: ProductState): number {
  return product.stockLines.reduce((sum, line) => sum + line.quantity, 0);
}

export function getAvailableQuantity(product: ProductStock): number {
  return product.stockLines.reduce((sum, line) => sum + getLineAvailability(line), 0);
}

export function getDisplayStatus(product: ProductStock): DisplayStatus {
  return product.status === 'published' && getAvailableQuantity(product) === 0
    ? 'out_of_stock'
    : product.status;
}

export function isLowStock(product: ProductStock): boolean {
  return product.status === 'published' && product.stockLines.some(isLineLow);
}

export function hasActiveLink(product: ProductStock): boolean {
  return product.stockLines.some((line) => line.warehouseActive);
}

/** Whether the change removes the last active link or, where all links are inactive, the last link. */
export function losesLastLink(before: ProductStock, after: ProductStock): boolean {
  if (hasActiveLink(before)) return !hasActiveLink(after);
  return before.stockLines.length > 0 && after.stockLines.length === 0;
}

export function affectsLowStockCount({ before, after }: ProductChange<ProductStock>): boolean {
  return (before !== null && isLowStock(before)) !== isLowStock(after);
}

/** Whether the change took an active line of a published product down to its threshold. */
export function hasTurnedLow({ before, after }: ProductChange): boolean {
  if (!before || after.status !== 'published') return false;
  return after.stockLines.filter(isLineLow).some((line) => {
    const previousLine = findStockLine(before, line.warehouseId);
    return previousLine?.warehouseActive === true && !isLineLow(previousLine);
  });
}

/** The form in which SKUs are compared. */
export function getSkuKey(sku: string): string {
  return normalizeDigits(sku).trim().toLowerCase();
}

export function getProductSearchText(product: Pick<ProductFields, 'nameAr' | 'nameEn' | 'sku'>): string {
  return normalizeSearchText(`${product.nameAr} ${product.nameEn ?? ''} ${product.sku}`);
}

/** The fields of the API record that follow from the product's state. */
export function deriveProductFields(
  product: ProductState,
  apiUrl: string,
): Pick<Product, 'photoUrls' | 'thumbnailUrl' | 'totalQuantity' | 'availableQuantity'> {
  const [firstPhotoId] = product.photoIds;
  return {
    photoUrls: product.photoIds.map((photoId) => buildFileUrl(apiUrl, photoId, 'full')),
    thumbnailUrl: firstPhotoId ? buildFileUrl(apiUrl, firstPhotoId, 'thumbnail') : null,
    totalQuantity: getTotalQuantity(product),
    availableQuantity: getAvailableQuantity(product),
  };
}

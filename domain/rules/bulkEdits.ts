import type { BulkAction, BulkEdit } from '../contract/bulkEdits';
import { ApiError, createFieldError } from '../contract/errors';
import { LIMITS } from '../contract/limits';
import type { Product, ProductState } from '../contract/products';
import {
  exceedsAmountLimit,
  isGreaterThan,
  isPositive,
  multiplyMoney,
  negateMoney,
  prorateMoney,
  sumMoney,
} from './money';
import { createFieldUpdate, isEmptyUpdate } from './productUpdates';
import { planProductUpdate, type ProductFacts } from './productWrites';

const MAX_LISTED_PRODUCTS = 200;

/** No bulk action touches a stock line, the SKU or the unit, so the product rules read none of these. */
const PRODUCT_FACTS: ProductFacts = { warehouses: [], isSkuTaken: false, hasOpenOrders: false };

type PriceAction = Extract<BulkAction, { kind: 'change_price' }>;
type EditedValues = BulkEdit['rows'][number]['before'];
type SelectedProduct = ProductState & Pick<Product, 'deletedAt'>;

/** The values that an edit expects on one product, and those that it sets. */
export interface ProductEdit {
  productId: string;
  before: Partial<EditedValues>;
  after: Partial<EditedValues>;
}

interface PlannedEdit {
  edit: ProductEdit;
  change: { before: ProductState; after: ProductState };
}

function calculatePrice(price: string, { direction, mode, value }: PriceAction): string {
  const delta = direction === 'raise' ? value : negateMoney(value);
  return mode === 'amount' ? sumMoney([price, delta]) : prorateMoney(price, sumMoney(['100', delta]), '100');
}

function createPriceEdit({ id, price, compareAtPrice }: ProductState, action: PriceAction): ProductEdit {
  const newPrice = calculatePrice(price, action);
  if (!isPositive(newPrice)) throw createFieldError('price', 'not_positive');
  if (exceedsAmountLimit(newPrice)) throw createFieldError('price', 'amount_too_large');
  const keepsCompareAt = compareAtPrice !== null && isGreaterThan(compareAtPrice, newPrice);
  return {
    productId: id,
    before: { price, compareAtPrice },
    after: { price: newPrice, compareAtPrice: keepsCompareAt ? compareAtPrice : null },
  };
}

function createPhotoEdit({ id, photoIds }: ProductState, photoId: string): ProductEdit {
  const newPhotoIds = [...new Set([...photoIds, photoId])];
  if (newPhotoIds.length > LIMITS.productPhotos) {
    throw createFieldError('photoIds', 'too_many_photos', LIMITS.productPhotos);
  }
  return { productId: id, before: { photoIds }, after: { photoIds: newPhotoIds } };
}

export function createProductEdit(product: ProductState, action: BulkAction): ProductEdit {
  if (action.kind === 'change_price') return createPriceEdit(product, action);
  if (action.kind === 'add_photo') return createPhotoEdit(product, action.photoId);
  const status = action.kind === 'publish' ? 'published' : 'hidden';
  return { productId: product.id, before: { status: product.status }, after: { status } };
}

export function invertProductEdit({ productId, before, after }: ProductEdit): ProductEdit {
  return { productId, before: after, after: before };
}

/** Returns undefined where the product already has the edit's values. */
function planProductEdit(product: ProductState, edit: ProductEdit): PlannedEdit | undefined {
  const update = createFieldUpdate(product, edit.after);
  if (isEmptyUpdate(update)) return undefined;
  if (!isEmptyUpdate(createFieldUpdate(product, edit.before))) throw new ApiError('product_changed');
  return { edit, change: { before: product, after: planProductUpdate(product, update, PRODUCT_FACTS) } };
}

/** More than 50% up or down. Doubling the new price avoids rounding half of the old one. */
function isLargeChange(oldPrice: string, newPrice: string): boolean {
  const doubledPrice = multiplyMoney(newPrice, 2);
  return isGreaterThan(doubledPrice, multiplyMoney(oldPrice, 3)) || isGreaterThan(oldPrice, doubledPrice);
}

function pickEditedValues({ price, compareAtPrice, status, photoIds }: ProductState): EditedValues {
  return { price, compareAtPrice, status, photoIds };
}

function recordChange(record: BulkEdit, { before, after }: PlannedEdit['change']): void {
  record.counts.changed += 1;
  record.hasLargeChange ||= isLargeChange(before.price, after.price);
  if (before.compareAtPrice !== null && after.compareAtPrice === null) record.clearedCompareAtCount += 1;
  if (record.rows.length === MAX_LISTED_PRODUCTS) return;
  const { id: productId, nameAr, nameEn, sku } = before;
  record.rows.push({
    productId,
    nameAr,
    nameEn,
    sku,
    before: pickEditedValues(before),
    after: pickEditedValues(after),
  });
}

function recordRefusal(record: BulkEdit, product: ProductState, error: ApiError): void {
  record.counts.skipped += 1;
  if (record.skipped.length === MAX_LISTED_PRODUCTS) return;
  const { id: productId, nameAr, nameEn, sku } = product;
  const [field] = error.fields;
  record.skipped.push({
    productId,
    nameAr,
    nameEn,
    sku,
    code: field?.code ?? error.code,
    limit: field?.limit,
  });
}

export function createBulkEditRecord(id: string, status: BulkEdit['status']): BulkEdit {
  const counts = { changed: 0, unchanged: 0, skipped: 0 };
  return { id, status, counts, hasLargeChange: false, clearedCompareAtCount: 0, rows: [], skipped: [] };
}

/** Apply plans the changed products again, and keeps the preview's outcome for the others. */
export function createAppliedRecord({ id, counts, skipped }: BulkEdit): BulkEdit {
  return { ...createBulkEditRecord(id, 'applied'), counts: { ...counts, changed: 0 }, skipped: [...skipped] };
}

/** Plans the edit of one product, and adds the outcome to `record`. Returns undefined if nothing is written. */
export function addToBulkEdit(
  record: BulkEdit,
  product: SelectedProduct,
  getEdit: () => ProductEdit,
): PlannedEdit | undefined {
  try {
    if (product.deletedAt) throw new ApiError('product_deleted');
    const plannedEdit = planProductEdit(product, getEdit());
    if (plannedEdit) recordChange(record, plannedEdit.change);
    else record.counts.unchanged += 1;
    return plannedEdit;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    recordRefusal(record, product, error);
    return undefined;
  }
}

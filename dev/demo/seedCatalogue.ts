import { requireRecord } from '@midmak/domain/contract/errors';
import type { Category, Product } from '@midmak/domain/contract/products';
import { DEMO_WAREHOUSES, type DemoProduct } from './catalogue/demoProduct';
import { DEMO_PRODUCTS } from './catalogue/products';
import { renderPicture, type PictureView } from './pictures/render';
import type { SeedClient, SeededCatalogue } from './seedContext';

const CATEGORIES_WITH_DETAIL_PHOTO: Category[] = ['cement', 'tiles'];

async function uploadPhotos(
  seller: SeedClient,
  { sku, category, drawPicture }: DemoProduct,
): Promise<string[]> {
  if (!drawPicture) return [];
  const views: PictureView[] = CATEGORIES_WITH_DETAIL_PHOTO.includes(category)
    ? ['whole', 'detail']
    : ['whole'];
  const photoIds: string[] = [];
  for (const view of views) {
    const file = await renderPicture(drawPicture(), `${sku}-${view}.jpg`, view);
    photoIds.push((await seller.callRoute('createUpload', { purpose: 'product' }, { file })).id);
  }
  return photoIds;
}

export async function seedCatalogue(seller: SeedClient): Promise<SeededCatalogue> {
  const warehouseIds = new Map<string, string>();
  const getWarehouseId = (key: string): string => requireRecord(warehouseIds.get(key));
  // Lists show the newest record first, so records are created in reverse.
  for (const [key, fields] of Object.entries(DEMO_WAREHOUSES).toReversed()) {
    warehouseIds.set(key, (await seller.callRoute('createWarehouse', { ...fields, active: true })).id);
  }

  // Uploads are sequential: on a slow machine, concurrent ones time out in the store's write queue.
  const products = new Map<string, Product>();
  for (const product of DEMO_PRODUCTS.toReversed()) {
    const { openingStock, lotSize, drawPicture: _drawPicture, ...fields } = product;
    const stockLines = Object.entries(openingStock).map(([key, quantity]) => ({
      warehouseId: getWarehouseId(key),
      quantity,
      lowStockThreshold: lotSize && lotSize * 5,
    }));
    const input = { ...fields, stockLines, photoIds: await uploadPhotos(seller, product) };
    products.set(input.sku, await seller.callRoute('createProduct', { status: 'published', ...input }));
  }
  return { getWarehouseId, getProduct: (sku) => requireRecord(products.get(sku)) };
}

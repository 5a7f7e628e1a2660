import type { Product } from '@midmak/domain/contract/products';
import type { ApiClient } from '@midmak/server/client/apiClient';
import type { WarehouseKey } from './catalogue/demoProduct';
import type { GetPastTime } from './timeline';

export type SeedClient = Pick<ApiClient, 'callRoute'>;

export interface SeededCatalogue {
  getWarehouseId(key: WarehouseKey): string;
  /** The product as it was created. */
  getProduct(sku: string): Product;
}

export interface SeedContext extends SeededCatalogue {
  seller: SeedClient;
  platform: SeedClient;
  storeId: string;
  getPastTime: GetPastTime;
}

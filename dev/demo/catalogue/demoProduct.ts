import type { Category, ProductStatus, Unit } from '@midmak/domain/contract/products';

export const DEMO_WAREHOUSES = {
  yard: { name: 'مستودع السلي', city: 'الرياض', addressText: 'حي السلي، شارع هارون الرشيد، مخرج 18' },
  showroom: { name: 'معرض العارض', city: 'الرياض', addressText: 'حي العارض، طريق الملك عبدالعزيز' },
  branch: { name: 'فرع الخرج', city: 'الخرج', addressText: 'المنطقة الصناعية، طريق الملك فهد' },
};
export type WarehouseKey = keyof typeof DEMO_WAREHOUSES;

export interface DemoProduct {
  sku: string;
  nameAr: string;
  nameEn: string;
  category: Category;
  unit: Unit;
  price: string;
  compareAtPrice?: string;
  description: string;
  /** Published unless given. */
  status?: ProductStatus;
  /** SVG shapes. A product without them has no photo. */
  drawPicture?: () => string;
  openingStock: Partial<Record<WarehouseKey, number>>;
  /** Generated orders take one to four times this quantity. They leave out a product without it. */
  lotSize?: number;
}

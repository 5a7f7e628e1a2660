import type { ImportField } from '../../contract/imports';
import { stripCurrencyNames } from './currencies';
import { foldName, indexNames, type Names } from './names';

/** Where a sheet has several names of one field, the earlier name wins. */
// prettier-ignore
export const HEADING_NAMES: Record<ImportField, Names> = {
  sku: {
    ar: ['رمز المنتج', 'رمز المنتج sku', 'كود المنتج', 'كود الصنف', 'رمز الصنف', 'الكود', 'الرمز', 'رمز التخزين',
      'كود المادة', 'رمز المادة', 'رقم الصنف', 'رقم المادة', 'رقم القطعة'],
    en: ['SKU', 'sku code', 'product sku', 'item code', 'product code', 'material code', 'stock code', 'code',
      'item number', 'item no', 'part number', 'part no'],
  },
  nameAr: {
    ar: ['اسم المنتج', 'الاسم بالعربية', 'الاسم بالعربي', 'الاسم العربي', 'اسم الصنف', 'اسم المادة', 'الاسم',
      'الصنف', 'المنتج', 'المادة', 'البيان', 'وصف الصنف'],
    en: ['Name (Arabic)', 'name ar', 'arabic name', 'product name', 'item name', 'material name', 'name',
      'title', 'item description', 'product', 'item'],
  },
  price: {
    ar: ['السعر', 'سعر البيع', 'سعر المنتج', 'سعر الوحدة', 'سعر الصنف', 'السعر العادي', 'السعر الأساسي',
      'السعر الافتراضي', 'السعر الإفرادي', 'سعر التجزئة', 'الثمن'],
    en: ['Price', 'regular price', 'selling price', 'sales price', 'unit price', 'price per unit',
      'retail price', 'list price'],
  },
  unit: {
    ar: ['الوحدة', 'وحدة البيع', 'وحدة القياس'],
    en: ['Unit', 'selling unit', 'sales unit', 'unit of measure', 'uom'],
  },
  quantity: {
    ar: ['الكمية', 'الكمية المتوفرة', 'الكمية المتاحة', 'كمية المخزون', 'المخزون', 'الرصيد', 'العدد'],
    en: ['Quantity', 'qty', 'stock', 'stock quantity', 'stock qty', 'quantity on hand', 'qty on hand',
      'on hand', 'available quantity', 'inventory'],
  },
  category: {
    ar: ['التصنيف', 'تصنيف المنتج', 'التصنيفات', 'الفئة', 'فئة المنتج', 'القسم', 'المجموعة'],
    en: ['Category', 'categories', 'categories ar', 'categories en', 'product category', 'item group', 'group'],
  },
  nameEn: {
    ar: ['الاسم بالإنجليزية', 'الاسم بالإنجليزي', 'الاسم الإنجليزي', 'اسم المنتج بالإنجليزية',
      'اسم المنتج إنجليزي', 'اسم الصنف بالإنجليزية', 'اسم الصنف إنجليزي'],
    en: ['Name (English)', 'name en', 'english name', 'product name en', 'product name english'],
  },
  salePrice: {
    ar: ['السعر المخفض', 'سعر التخفيض', 'سعر العرض', 'سعر الخصم', 'السعر بعد الخصم'],
    en: ['Sale price', 'discounted price', 'discount price', 'offer price', 'special price'],
  },
  compareAtPrice: {
    ar: ['السعر قبل الخصم', 'السعر قبل التخفيض', 'سعر المقارنة'],
    en: ['Compare-at price', 'compare at', 'price before discount'],
  },
  description: {
    ar: ['الوصف', 'وصف المنتج', 'التفاصيل', 'المواصفات', 'وصف قصير'],
    en: ['Description', 'description ar', 'product description', 'description en', 'details',
      'short description'],
  },
};

const MAX_KNOWN_HEADING_LENGTH = 80;
const FIELDS_BY_NAME = indexNames(HEADING_NAMES);

/** The folded heading, without a currency: `السعر (ر.س)` is `السعر`. */
export function getHeadingKey(heading: string): string {
  return foldName(stripCurrencyNames(heading));
}

/** The keys of the Arabic and the Latin half of a heading, without a remark after `(` or `:`. */
export function listPartialKeys(heading: string): string[] {
  const [text = ''] = heading.split(/[(:]/);
  return [text.replace(/\p{Script=Latin}/gu, ''), text.replace(/\p{Script=Arabic}/gu, '')].map(getHeadingKey);
}

export function findHeadingField(heading: string): ImportField | undefined {
  if (heading.normalize('NFKD').length > MAX_KNOWN_HEADING_LENGTH) return undefined;
  const keys = [getHeadingKey(heading), ...listPartialKeys(heading)];
  return keys.map((key) => FIELDS_BY_NAME.get(key)).find((field) => field !== undefined);
}

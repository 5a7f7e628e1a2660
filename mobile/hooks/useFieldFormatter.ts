import { useTranslation } from 'react-i18next';
import { isolateText } from '@/services/format';
import type { ProductFieldName, ProductFields } from '@midmak/domain/contract/products';
import { useFormatter } from './useFormatter';

/** Returns a function that words one field of a product. */
export function useFieldFormatter(): (fields: Partial<ProductFields>, name: ProductFieldName) => string {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  function formatValue(fields: Partial<ProductFields>, name: ProductFieldName): string | null | undefined {
    switch (name) {
      case 'price':
      case 'compareAtPrice':
        return fields[name] && formatMoney(fields[name]);
      case 'category':
        return fields.category && t(`category.${fields.category}`);
      case 'unit':
        return fields.unit && t(`unit.${fields.unit}`);
      case 'status':
        return fields.status && t(`products.status.${fields.status}`);
      case 'photoIds':
        return t('products.photoCount', { count: fields.photoIds?.length ?? 0 });
      default:
        return fields[name] && isolateText(fields[name]);
    }
  }

  return (fields, name) => formatValue(fields, name) || t('common.noValue');
}

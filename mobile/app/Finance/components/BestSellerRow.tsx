import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Photo } from '@/components/media/Photo';
import { MenuRow } from '@/components/MenuRow';
import { usePhotoUri } from '@/hooks/queries/files';
import { useProduct } from '@/hooks/queries/products';
import { useFormatter } from '@/hooks/useFormatter';
import type { SoldProduct } from '@midmak/domain/contract/sales';

export function BestSellerRow({ product }: { product: SoldProduct }): ReactNode {
  const { formatMoney, formatQuantity, getProductName } = useFormatter();
  const { navigate } = useNavigation();
  const { productId } = product;
  const thumbnailUri = usePhotoUri(useProduct(productId).data?.photoIds[0], 'thumbnail');
  return (
    <MenuRow
      leading={<Photo uri={thumbnailUri} size={40} />}
      title={getProductName(product)}
      detail={`${formatMoney(product.amount)} · ${formatQuantity(product.soldQuantity, product.unit)}`}
      onPress={() => navigate('ProductStock', { productId })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Photo } from '@/components/media/Photo';
import { SyncBadge } from '@/components/ProductBadges';
import { Touchable } from '@/components/Touchable';
import { usePhotoUri } from '@/hooks/queries/files';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalProduct } from '@/services/offline/edits';
import { findStockLine } from '@midmak/domain/rules/stockLines';
import { LineBadges } from './LineBadges';
import { QuantityStepper } from './QuantityStepper';

interface WarehouseStockRowProps {
  product: LocalProduct;
  warehouseId: string;
}

export const WarehouseStockRow = memo(function WarehouseStockRow({
  product,
  warehouseId,
}: WarehouseStockRowProps): ReactNode {
  const navigation = useNavigation();
  const name = useFormatter().getProductName(product);
  const thumbnailUri = usePhotoUri(product.photoIds[0], 'thumbnail');
  const line = findStockLine(product, warehouseId);
  if (!line) return null;

  return (
    <Card testID="stock-row">
      <Touchable onPress={() => navigation.navigate('ProductStock', { productId: product.id })}>
        <Row gap={12}>
          <Photo uri={thumbnailUri} size={48} />
          <Column grow gap={2}>
            <AppText variant="label" direction="auto" numberOfLines={2}>
              {name}
            </AppText>
            <Row wrap gap={4}>
              <AppText variant="caption" color="secondary" direction="ltr" numberOfLines={1}>
                {product.sku}
              </AppText>
              <LineBadges line={line} />
              <SyncBadge state={product.syncState} />
            </Row>
          </Column>
          <Icon name="chevron-forward" color="secondary" />
        </Row>
      </Touchable>
      {/* The list reuses rows, so the key keeps typed text with its own line. */}
      <QuantityStepper key={line.id} product={product} line={line} name={name} />
    </Card>
  );
});

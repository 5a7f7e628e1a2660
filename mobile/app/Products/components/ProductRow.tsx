import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Photo } from '@/components/media/Photo';
import { ProductStatusBadge, SyncBadge } from '@/components/ProductBadges';
import { SelectionMark } from '@/components/Selection';
import { MAX_FIGURE_TEXT_SCALE } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { usePhotoUri } from '@/hooks/queries/files';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalProduct } from '@/services/offline/edits';
import { getTotalQuantity, isLowStock } from '@midmak/domain/rules/products';

interface ProductRowProps {
  product: LocalProduct;
  isSelected: boolean | undefined;
  onPress: (id: string) => void;
  onLongPress: (id: string) => void;
}

export const ProductRow = memo(function ProductRow({
  product,
  isSelected,
  onPress,
  onLongPress,
}: ProductRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, getProductName } = useFormatter();
  const { colors } = useAppearance();
  const thumbnailUri = usePhotoUri(product.photoIds[0], 'thumbnail');
  const stockColor = isLowStock(product) ? 'amber' : 'secondary';
  const isRated = product.ratingCount > 0;

  return (
    <Card
      testID="product-row"
      isSelected={isSelected}
      onPress={() => onPress(product.id)}
      onLongPress={() => onLongPress(product.id)}
    >
      <Row gap={12}>
        <Photo uri={thumbnailUri} size={60} />
        {isSelected !== undefined && (
          <Column style={[styles.mark, { backgroundColor: colors.card }]}>
            <SelectionMark isSelected={isSelected} />
          </Column>
        )}
        <Column grow gap={2}>
          <AppText variant="label" direction="auto" numberOfLines={2}>
            {getProductName(product)}
          </AppText>
          <Row wrap gap={4} justify="space-between">
            <AppText variant="subtitle" color="accent" maxFontSizeMultiplier={MAX_FIGURE_TEXT_SCALE}>
              {formatMoney(product.price)}
            </AppText>
            <Row wrap gap={4}>
              <SyncBadge state={product.syncState} />
              <ProductStatusBadge product={product} />
            </Row>
          </Row>
          <Row wrap gap={4}>
            <Icon
              name={stockColor === 'amber' ? 'trending-down' : 'layers-outline'}
              size={14}
              color={stockColor}
            />
            <AppText variant="caption" color={stockColor}>
              {formatQuantity(getTotalQuantity(product), product.unit)}
            </AppText>
            <AppText variant="caption" color="secondary" aria-hidden>
              ·
            </AppText>
            {isRated && <Icon name="star" size={14} color="gold" />}
            <AppText variant="caption" color="secondary">
              {isRated ? product.ratingAvg.toFixed(1) : t('reviews.none')}
            </AppText>
            <AppText
              variant="caption"
              color="secondary"
              align="end"
              direction="ltr"
              numberOfLines={1}
              style={styles.sku}
            >
              {product.sku}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  mark: { position: 'absolute', top: -4, start: -4, borderRadius: 12 },
  sku: { flexGrow: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Panel, Section } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Photo } from '@/components/media/Photo';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import { useIsOnline } from '@/context/RuntimeContext';
import { usePhotoUri } from '@/hooks/queries/files';
import { useOrderWrite } from '@/hooks/queries/orders';
import { useProductsById } from '@/hooks/queries/products';
import { useWarehouseName } from '@/hooks/queries/warehouses';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { formatNumber, isolateLtr } from '@/services/format';
import type { OrderDetail, OrderItem } from '@midmak/domain/contract/orders';
import type { ProductState } from '@midmak/domain/contract/products';
import { multiplyMoney } from '@midmak/domain/rules/money';
import type { Shortage } from '@midmak/domain/rules/orders';
import { getLineAvailability } from '@midmak/domain/rules/stockLines';

interface ItemProps {
  item: OrderItem;
  itemIndex: number;
  product: ProductState | undefined;
}

function MoveItemButton({ item, itemIndex, product }: ItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const isOnline = useIsOnline();
  const getWarehouseName = useWarehouseName();
  const moveOrderItem = useOrderWrite('moveOrderItem');
  const move = useAction((warehouseId: string) =>
    moveOrderItem({ id: item.orderId, itemIndex, warehouseId }),
  );
  const [isOpen, setIsOpen] = useState(false);

  const options = (product?.stockLines ?? [])
    .filter((line) => line.warehouseActive)
    .map((line) => ({
      value: line.warehouseId,
      label: getWarehouseName(line.warehouseId),
      detail: t('stock.availableQuantity', {
        quantity: formatQuantity(getLineAvailability(line), item.unit),
      }),
    }));
  if (options.every((option) => option.value === item.warehouseId)) return null;

  return (
    <>
      <Button
        compact
        variant="text"
        label={t('orders.changeWarehouse')}
        disabled={!isOnline}
        isPending={move.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('orders.fillFrom')}
          subtitle={`${formatQuantity(item.qty, item.unit)} · ${isolateLtr(item.sku)}`}
          options={options}
          value={item.warehouseId}
          onSelect={move.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ShortageLine({ shortage, productId }: { shortage: Shortage; productId: string }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row gap={4}>
      <AppText grow variant="captionStrong" color="red">
        {t('orders.shortageLine', {
          required: formatNumber(shortage.required),
          available: formatNumber(shortage.available),
        })}
      </AppText>
      <Button
        compact
        variant="text"
        label={t('stock.sheetTitle.received')}
        onPress={() => navigate('ProductStock', { productId })}
      />
    </Row>
  );
}

function ItemPanel({
  shortage,
  isMovable,
  ...props
}: ItemProps & { shortage: Shortage | undefined; isMovable: boolean }): ReactNode {
  const { formatMoney, formatQuantity, getProductName } = useFormatter();
  const { item, product } = props;

  return (
    <Panel gap={4}>
      <Row gap={12}>
        <Photo uri={usePhotoUri(product?.photoIds[0], 'thumbnail')} size={48} />
        <Column grow>
          <AppText variant="label" direction="auto">
            {getProductName({ nameAr: item.nameSnapshot, nameEn: item.nameEnSnapshot })}
          </AppText>
          <AppText variant="caption" color="secondary" direction="ltr">
            {item.sku}
          </AppText>
        </Column>
      </Row>
      <Row wrap gap={4}>
        <AppText variant="subtitle">{formatQuantity(item.qty, item.unit)}</AppText>
        <AppText variant="caption" color="secondary">
          × {formatMoney(item.unitPrice)}
        </AppText>
        <AppText variant="label" align="end" style={styles.amount}>
          {formatMoney(multiplyMoney(item.unitPrice, item.qty))}
        </AppText>
      </Row>
      <Row gap={4}>
        <Icon name="business-outline" size={16} color="secondary" />
        <AppText grow variant="caption" color="secondary" direction="auto">
          {item.warehouseName}
        </AppText>
        {isMovable && <MoveItemButton {...props} />}
      </Row>
      {shortage && <ShortageLine shortage={shortage} productId={item.productId} />}
    </Panel>
  );
}

export function ItemsSection({ order, shortages }: { order: OrderDetail; shortages: Shortage[] }): ReactNode {
  const { t } = useTranslation();
  const products = useProductsById(order.items.map((item) => item.productId)).data;
  return (
    <Section icon="cube" title={t('orders.items')} gap={8}>
      {order.items.map((item, itemIndex) => (
        <ItemPanel
          key={itemIndex}
          item={item}
          itemIndex={itemIndex}
          product={products?.find(({ id }) => id === item.productId)}
          shortage={shortages.find((shortage) => shortage.itemIndex === itemIndex)}
          isMovable={order.status === 'new'}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ amount: { flexGrow: 1 } });

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChangeLine } from '@/components/ChangeLine';
import { IconDisc, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useStockMovements } from '@/hooks/queries/stock';
import { useFormatter } from '@/hooks/useFormatter';
import { formatNumber, formatOrderNumber, formatSignedNumber } from '@/services/format';
import type { StockMovement } from '@midmak/domain/contract/stock';
import type { ScreenProps } from '../navigation/routes';

const REASON_ICONS: Record<StockMovement['reason'], IconName> = {
  created: 'flag-outline',
  counted: 'clipboard-outline',
  received: 'download-outline',
  written_off: 'trash-outline',
  transferred: 'swap-horizontal',
  shipped: 'receipt-outline',
  imported: 'document-attach-outline',
  deleted: 'trash-outline',
};

function MovementRow({ movement, subject }: { movement: StockMovement; subject: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useNavigation();
  const { orderId, orderNumber, quantityBefore, quantityAfter } = movement;
  const color = quantityAfter > quantityBefore ? 'green' : 'red';

  return (
    <Card
      testID="movement-row"
      onPress={orderId ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
    >
      <Row gap={12}>
        <IconDisc name={REASON_ICONS[movement.reason]} />
        <Column grow>
          <Row wrap gap={0} justify="space-between">
            <AppText variant="label">
              {t(`stock.reason.${movement.reason}`)} {orderNumber && formatOrderNumber(orderNumber)}
            </AppText>
            <AppText variant="subtitle" color={color}>
              {formatSignedNumber(quantityAfter - quantityBefore)}
            </AppText>
          </Row>
          <AppText variant="caption" color="secondary" direction="auto" numberOfLines={2}>
            {subject}
          </AppText>
        </Column>
      </Row>
      {movement.note ? <AppText direction="auto">{movement.note}</AppText> : null}
      <ChangeLine
        label={formatDateTime(movement.at)}
        before={formatNumber(quantityBefore)}
        after={formatNumber(quantityAfter)}
      />
    </Card>
  );
}

export function StockMovementsScreen({ route }: ScreenProps<'StockMovements'>): ReactNode {
  const { t } = useTranslation();
  const { getProductName } = useFormatter();
  const { productId, warehouseId } = route.params ?? {};
  const movements = useStockMovements({ productId, warehouseId });
  const firstMovement = movements.data?.[0];

  return (
    <Screen
      title={t('stock.history')}
      subtitle={
        firstMovement &&
        (productId ? getProductName(firstMovement) : warehouseId && firstMovement.warehouseName)
      }
    >
      <PagedList
        resource={movements}
        renderItem={(movement) => (
          <MovementRow
            movement={movement}
            subject={productId ? movement.warehouseName : getProductName(movement)}
          />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('stock.noMovementsTitle')}
            message={t('stock.noMovementsMessage')}
          />
        }
      />
    </Screen>
  );
}

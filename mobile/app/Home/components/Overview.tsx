import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/AmountCard';
import { Column, Divider, Row } from '@/components/Layout';
import { SummaryLine } from '@/components/SummaryLine';
import { useIsMirrorComplete } from '@/hooks/queries/mirrorQueries';
import { useProductCount } from '@/hooks/queries/products';
import { useFormatter } from '@/hooks/useFormatter';
import type { Home } from '@midmak/domain/contract/home';
import type { TabProps } from '../../navigation/routes';
import { Tile } from './Tile';

export function Overview({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { navigate } = useNavigation<TabProps<'Home'>['navigation']>();
  const olderOrderCount = home.newOrders - home.newOrdersToday;
  // The mirror's count includes queued edits, and so matches the list that the tile opens.
  const mirroredLowStockCount = useProductCount({ lowStock: true }).data;
  const lowStockCount = (useIsMirrorComplete() ? mirroredLowStockCount : undefined) ?? home.lowStockCount;

  return (
    <Column gap={12}>
      <AmountCard
        isMain
        icon="wallet"
        tone="blue"
        label={t('finance.balance')}
        amount={home.finance.balance}
        onPress={() => navigate('Finance')}
      >
        <Divider />
        <SummaryLine label={t('finance.withdrawable')} value={formatMoney(home.finance.withdrawable)} />
        <SummaryLine label={t('finance.pendingDues')} value={formatMoney(home.finance.pendingDues)} />
      </AmountCard>
      <Row gap={12} align="stretch">
        <Tile
          icon="receipt-outline"
          tone="blue"
          label={t('home.newOrdersToday')}
          count={home.newOrdersToday}
          note={olderOrderCount > 0 ? t('home.olderOrders', { count: olderOrderCount }) : undefined}
          onPress={() => navigate('Orders', { status: 'new' })}
        />
        <Tile
          icon="trending-down-outline"
          tone="amber"
          label={t('home.lowStock')}
          count={lowStockCount}
          onPress={() => navigate('Products', { view: 'low_stock' })}
        />
      </Row>
      <Row gap={12} align="stretch">
        <Tile
          icon="headset-outline"
          tone="violet"
          label={t('home.openTickets')}
          count={home.openTickets}
          onPress={() => navigate('Tickets')}
        />
        <Tile
          icon="star-outline"
          tone="green"
          label={t('home.unreadReviews')}
          count={home.unreadReviews}
          onPress={() => navigate('Reviews')}
        />
      </Row>
    </Column>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSyncProgress } from '@/components/FirstSyncProgress';
import { IconButton } from '@/components/IconButton';
import { RefreshButton } from '@/components/screen/Refresh';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { Shortcuts } from '@/components/Shortcuts';
import { Placeholder } from '@/components/states/Placeholder';
import { useStore } from '@/context/SessionContext';
import { useHome } from '@/hooks/queries/home';
import { useProductCount } from '@/hooks/queries/products';
import type { TabProps } from '../navigation/routes';
import { FirstSteps } from './components/FirstSteps';
import { Overview } from './components/Overview';
import { WaitingOrders } from './components/WaitingOrders';

export function HomeScreen({ navigation: { navigate } }: TabProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  const home = useHome();
  const productCount = useProductCount({});
  const refreshAll = (): Promise<unknown> => Promise.all([home.refresh(), productCount.refresh()]);

  return (
    <Screen
      isTab
      title={t('tabs.Home')}
      subtitle={store.name}
      actions={
        <>
          <RefreshButton onRefresh={refreshAll} />
          <IconButton
            icon="notifications-outline"
            label={t('notifications.title')}
            count={home.data?.unreadNotifications}
            onPress={() => navigate('Notifications')}
          />
        </>
      }
    >
      <ScrollBody gap={16} onRefresh={refreshAll}>
        <FirstSyncProgress loadedCount={productCount.data} />
        <FirstSteps />
        {home.data ? <Overview home={home.data} /> : <Placeholder resource={home} rowCount={4} />}
        <Shortcuts
          shortcuts={[
            { icon: 'add-circle', label: t('products.newTitle'), onPress: () => navigate('NewProduct') },
            { icon: 'business', label: t('warehouses.title'), onPress: () => navigate('Warehouses') },
            { icon: 'stats-chart', label: t('sales.title'), onPress: () => navigate('Sales') },
            {
              icon: 'document-attach',
              label: t('home.importSheet'),
              onPress: () => navigate('ImportExport'),
            },
          ]}
        />
        <WaitingOrders />
      </ScrollBody>
    </Screen>
  );
}

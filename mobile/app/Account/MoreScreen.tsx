import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useAccount, useStore } from '@/context/SessionContext';
import { useOutboxEntries } from '@/hooks/queries/edits';
import { useHome } from '@/hooks/queries/home';
import { isolateLtr, isolateText } from '@/services/format';
import type { TabProps } from '../navigation/routes';
import { PreferencesSection } from './components/PreferencesSection';
import { useSignOut } from './useSignOut';

/** Every edit changes the outbox, which then renders only this row. */
function SyncQueueRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const queuedCount = useOutboxEntries().length;
  return (
    <MenuRow icon="cloud-upload-outline" title={t('sync.title')} count={queuedCount} onPress={onPress} />
  );
}

export function MoreScreen({ navigation: { navigate } }: TabProps<'More'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const store = useStore();
  const home = useHome().data;
  const signOut = useSignOut();

  return (
    <Screen isTab title={t('tabs.More')} subtitle={user.name || store.name}>
      <ScrollBody>
        <Section icon="storefront" title={t('more.work')} gap={0}>
          <MenuRow
            icon="business-outline"
            title={t('warehouses.title')}
            onPress={() => navigate('Warehouses')}
          />
          <MenuRow
            icon="star-outline"
            tone="amber"
            title={t('reviews.title')}
            count={home?.unreadReviews}
            onPress={() => navigate('Reviews')}
          />
          <MenuRow
            icon="headset-outline"
            tone="violet"
            title={t('support.title')}
            onPress={() => navigate('Tickets')}
          />
          <MenuRow
            icon="stats-chart-outline"
            tone="green"
            title={t('sales.title')}
            onPress={() => navigate('Sales')}
          />
          <MenuRow
            icon="swap-vertical-outline"
            tone="cyan"
            title={t('sheets.title')}
            onPress={() => navigate('ImportExport')}
          />
          <SyncQueueRow onPress={() => navigate('SyncQueue')} />
        </Section>
        <Section icon="person-circle" title={t('more.account')} gap={0}>
          <MenuRow
            icon="person-outline"
            title={t('more.profile')}
            detail={isolateLtr(user.email)}
            onPress={() => navigate('Profile')}
          />
          <MenuRow
            icon="storefront-outline"
            title={t('more.store')}
            detail={isolateText(store.name)}
            onPress={() => navigate('StoreDetails')}
          />
          <MenuRow icon="card-outline" title={t('bank.title')} onPress={() => navigate('BankAccount')} />
          <MenuRow
            icon="notifications-outline"
            title={t('notifications.title')}
            count={home?.unreadNotifications}
            onPress={() => navigate('Notifications')}
          />
        </Section>
        <PreferencesSection />
        <Button variant="danger" icon="log-out-outline" label={t('more.signOut')} onPress={signOut.run} />
        <AppText variant="caption" color="secondary" align="center">
          {t('more.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

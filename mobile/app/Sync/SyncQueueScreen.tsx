import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useSession } from '@/context/SessionContext';
import { useOutboxEntries } from '@/hooks/queries/edits';
import { useAction } from '@/hooks/useAction';
import { EntryCard } from './components/EntryCard';

export function SyncQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useSession();
  const syncNow = useAction(async () => {
    await sync.retryNow();
    const error = sync.lastError.getValue();
    if (error) throw error;
  });
  const entries = useOutboxEntries();
  const failedProductIds = new Set(entries.filter((entry) => entry.error).map((entry) => entry.product.id));
  const rows = entries.map((entry) => ({ id: String(entry.sequence), entry }));
  const hasSendableEntries = entries.some((entry) => !failedProductIds.has(entry.product.id));

  return (
    <Screen
      title={t('sync.title')}
      footer={
        hasSendableEntries && (
          <Button icon="sync" label={t('sync.syncNow')} isPending={syncNow.isPending} onPress={syncNow.run} />
        )
      }
    >
      <PagedList
        resource={{ data: rows, error: null, refresh: sync.retryNow }}
        header={
          hasSendableEntries && (
            <AppText variant="caption" color="secondary">
              {t('sync.explanation')}
            </AppText>
          )
        }
        renderItem={({ entry }) => (
          <EntryCard entry={entry} isBlocked={!entry.error && failedProductIds.has(entry.product.id)} />
        )}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            tone="green"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

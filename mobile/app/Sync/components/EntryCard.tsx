import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card, Panel } from '@/components/Card';
import { ChangeLine } from '@/components/ChangeLine';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { SyncBadge } from '@/components/ProductBadges';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { describeError } from '@/services/errorText';
import { showDialog } from '@/services/feedback';
import type { OutboxEntry } from '@/services/offline/edits';
import { hasConflict } from '@/services/offline/resolveConflict';
import { ApiError } from '@midmak/domain/contract/errors';
import { useEditChanges } from '../useEditChanges';
import { ConflictSheet } from './ConflictSheet';

function EntryActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox, sync } = useSession();
  const [isResolving, setIsResolving] = useState(false);
  const { edit, error, product } = entry;

  function fixEntry(): void {
    if (hasConflict(entry)) setIsResolving(true);
    else
      navigation.navigate(edit.route === 'adjustStock' ? 'ProductStock' : 'EditProduct', {
        productId: product.id,
      });
  }

  const retry = useAction(() => outbox.retryEntry(entry).then(sync.retryNow));
  const discard = useAction(async () => {
    const choice = await showDialog({
      title: t('sync.discardTitle'),
      message: t(edit.route === 'createProduct' ? 'sync.discardProductMessage' : 'sync.discardMessage'),
      choices: [{ id: 'discard', label: t('sync.discard'), variant: 'danger' }],
    });
    if (choice) await outbox.discardEntry(entry).then(sync.retryNow);
  });

  return (
    <Row wrap justify="flex-end">
      {error && error.code !== 'not_found' && (
        <Button grow compact label={t('sync.fix')} onPress={fixEntry} />
      )}
      {error && <Button grow compact variant="secondary" label={t('common.retry')} onPress={retry.run} />}
      <Button compact variant="danger" label={t('sync.discard')} onPress={discard.run} />
      {isResolving && hasConflict(entry) && (
        <ConflictSheet entry={entry} onClose={() => setIsResolving(false)} />
      )}
    </Row>
  );
}

/** `isBlocked` is for an entry that waits behind a rejected one of the same product. */
export function EntryCard({ entry, isBlocked }: { entry: OutboxEntry; isBlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime, getProductName } = useFormatter();
  const changes = useEditChanges(entry.edit);
  const { edit, error } = entry;
  const kind =
    edit.route === 'adjustStock' ? t(`stock.reason.${edit.input.reason}`) : t(`sync.kind.${edit.route}`);

  return (
    <Card testID="outbox-entry">
      <Row align="flex-start">
        <Column grow>
          <AppText variant="label" direction="auto">
            {getProductName(entry.product)}
          </AppText>
          <AppText
            variant="caption"
            color="secondary"
          >{`${kind} · ${formatRecentTime(entry.savedAt)}`}</AppText>
        </Column>
        <SyncBadge state={error ? 'failed' : 'queued'} />
      </Row>
      {changes.length > 0 && (
        <Panel gap={4}>
          {changes.map((change, index) => (
            <ChangeLine key={index} {...change} />
          ))}
        </Panel>
      )}
      {error && <Notice tone="red" message={describeError(t, new ApiError(error.code, error))} />}
      {isBlocked && (
        <AppText variant="caption" color="secondary">
          {t('sync.blocked')}
        </AppText>
      )}
      <EntryActions key={entry.idempotencyKey} entry={entry} />
    </Card>
  );
}

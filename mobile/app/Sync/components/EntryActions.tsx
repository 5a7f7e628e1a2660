import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { showDialog } from '@/services/feedback';
import type { OutboxEntry } from '@/services/offline/edits';
import { hasConflict } from '@/services/offline/resolveConflict';
import { AdjustmentFixSheet } from './AdjustmentFixSheet';
import { ConflictSheet } from './ConflictSheet';

/** Whether the edit has a value that she can change to remove the cause of its rejection. */
function isFixable({ edit, error }: OutboxEntry): boolean {
  if (!error || error.code === 'not_found' || edit.route === 'deleteProduct') return false;
  return edit.route !== 'adjustStock' || error.code !== 'warehouse_not_found';
}

function getDiscardMessageKey({
  edit,
  isSent,
}: OutboxEntry): `sync.discard${'' | 'Sent' | 'Product'}Message` {
  if (isSent) return 'sync.discardSentMessage';
  return edit.route === 'createProduct' ? 'sync.discardProductMessage' : 'sync.discardMessage';
}

export function EntryActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { outbox, sync } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { edit, error, product } = entry;
  const closeSheet = (): void => setIsSheetOpen(false);

  function fixEntry(): void {
    if (hasConflict(entry) || edit.route === 'adjustStock') setIsSheetOpen(true);
    else navigate('EditProduct', { productId: product.id });
  }

  const retry = useAction(() => outbox.retryEntry(entry).then(sync.retryNow));
  const discard = useAction(async () => {
    const choice = await showDialog({
      title: t('sync.discardTitle'),
      message: t(getDiscardMessageKey(entry)),
      choices: [{ id: 'discard', label: t('sync.discard'), variant: 'danger' }],
    });
    if (choice) await outbox.discardEntry(entry).then(sync.runSync);
  });

  return (
    <Row wrap justify="flex-end">
      {isFixable(entry) && <Button grow compact label={t('sync.fix')} onPress={fixEntry} />}
      {error && !hasConflict(entry) && (
        <Button grow compact variant="secondary" label={t('common.retry')} onPress={retry.run} />
      )}
      <Button
        compact
        grow={Boolean(error)}
        variant={error ? 'danger' : 'text'}
        label={t('sync.discard')}
        onPress={discard.run}
      />
      {isSheetOpen && hasConflict(entry) && <ConflictSheet entry={entry} onClose={closeSheet} />}
      {isSheetOpen && edit.route === 'adjustStock' && (
        <AdjustmentFixSheet entry={entry} adjustment={edit.input} onClose={closeSheet} />
      )}
    </Row>
  );
}

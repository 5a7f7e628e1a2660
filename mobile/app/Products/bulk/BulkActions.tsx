import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import { OfflineReason } from '@/components/screen/OfflineReason';
import { SelectionSummary } from '@/components/Selection';
import { Shortcuts } from '@/components/Shortcuts';
import { useIsOnline } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useDraftValue } from '@/hooks/useDrafts';
import { LONG_TIMEOUT_MS } from '@/services/api/httpClient';
import type { BulkAction, BulkEdit } from '@midmak/domain/contract/bulkEdits';
import type { Attachment } from '@midmak/domain/contract/tickets';
import { BulkReviewSheet } from './BulkReviewSheet';
import { PriceChangeSheet } from './PriceChangeSheet';
import type { ProductSelection } from './useProductSelection';

/** Products that have just been given a photo stay selected, because publishing them usually comes next. */
function endsSelection({ status, rows }: BulkEdit): boolean {
  const addsPhoto = rows.some(({ before, after }) => after.photoIds.length > before.photoIds.length);
  return status !== 'previewed' && !addsPhoto;
}

export function BulkActions({ selection }: { selection: ProductSelection }): ReactNode {
  const { t } = useTranslation();
  const { api, localFiles, outbox, sync } = useSession();
  const isOnline = useIsOnline();
  const [openForm, setOpenForm] = useState<'price' | 'photo' | null>(null);
  const [shownEdit, setShownEdit] = useState<BulkEdit | null>(null);
  const [lastAppliedEdit, setLastAppliedEdit] = useDraftValue<BulkEdit>('lastBulkEdit');
  const closeForm = (): void => setOpenForm(null);

  async function previewAction(action: BulkAction): Promise<void> {
    // The server previews its own values, so queued edits go first.
    if (outbox.entries.getValue().length > 0) await sync.runSync();
    setShownEdit(
      await api.callRoute(
        'previewBulkEdit',
        { selection: selection.target, action },
        { timeoutMs: LONG_TIMEOUT_MS },
      ),
    );
    closeForm();
  }

  function showStep(edit: BulkEdit): void {
    setShownEdit(edit);
    setLastAppliedEdit(edit.status === 'applied' ? edit : undefined);
  }

  function closeReview(): void {
    setShownEdit(null);
    if (shownEdit && endsSelection(shownEdit)) selection.stop();
  }

  const statusPreview = useAction(previewAction);
  const photoPreview = useAction(async (files: Attachment[]) => {
    const [photoId] = await localFiles.uploadFiles(files, 'product');
    if (photoId) await previewAction({ kind: 'add_photo', photoId });
  });
  const isPreviewing = statusPreview.isPending || photoPreview.isPending;

  return (
    <>
      <SelectionSummary
        count={selection.selectedCount}
        isAllSelected={selection.isAllSelected}
        onToggleAll={selection.toggleAll}
        isPending={isPreviewing}
      />
      <Shortcuts
        disabled={!isOnline || selection.selectedCount === 0 || isPreviewing}
        shortcuts={[
          { icon: 'pricetags', label: t('bulk.prices'), onPress: () => setOpenForm('price') },
          { icon: 'eye', label: t('bulk.publish'), onPress: () => statusPreview.run({ kind: 'publish' }) },
          { icon: 'eye-off', label: t('bulk.hide'), onPress: () => statusPreview.run({ kind: 'hide' }) },
          { icon: 'image', label: t('bulk.photo'), onPress: () => setOpenForm('photo') },
        ]}
      />
      <OfflineReason />
      {lastAppliedEdit && selection.selectedCount === 0 && (
        <Button
          compact
          variant="text"
          icon="arrow-undo-outline"
          label={t('bulk.lastChange')}
          onPress={() => setShownEdit(lastAppliedEdit)}
        />
      )}
      {openForm === 'price' && (
        <PriceChangeSheet
          productCount={selection.selectedCount}
          onSubmit={previewAction}
          onClose={closeForm}
        />
      )}
      {openForm === 'photo' && (
        <FileSourceSheet
          title={t('bulk.photoTitle')}
          maxCount={1}
          onAdd={photoPreview.run}
          onClose={closeForm}
        />
      )}
      {shownEdit && <BulkReviewSheet edit={shownEdit} onStep={showStep} onClose={closeReview} />}
    </>
  );
}

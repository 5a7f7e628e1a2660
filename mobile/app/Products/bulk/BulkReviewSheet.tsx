import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { StatGrid } from '@/components/StatGrid';
import { useCatalogueWrite } from '@/hooks/queries/products';
import { useAction } from '@/hooks/useAction';
import { showDialog } from '@/services/feedback';
import type { BulkEdit } from '@midmak/domain/contract/bulkEdits';
import { BulkRows } from './BulkRows';

interface BulkReviewSheetProps {
  edit: BulkEdit;
  onStep: (edit: BulkEdit) => void;
  onClose: () => void;
}

/** Shows what a bulk edit would do, has done or has undone. */
export function BulkReviewSheet({ edit, onStep, onClose }: BulkReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { id, status, counts } = edit;
  const applyEdit = useCatalogueWrite('applyBulkEdit');
  const undoEdit = useCatalogueWrite('undoBulkEdit');

  function confirmLargeChange(): Promise<string | null> {
    return showDialog({
      title: t('bulk.largeChangeTitle'),
      message: t('bulk.largeChangeMessage'),
      choices: [{ id: 'apply', label: t('bulk.applyAnyway'), variant: 'danger' }],
    });
  }

  const apply = useAction(async () => {
    if (!edit.hasLargeChange || (await confirmLargeChange())) onStep(await applyEdit({ id }));
  });
  const undo = useAction(async () => onStep(await undoEdit({ id })));

  const footer =
    status === 'previewed' && counts.changed > 0 ? (
      <Button label={t('common.apply')} isPending={apply.isPending} onPress={apply.run} />
    ) : (
      <Row wrap>
        <Button grow label={t(status === 'previewed' ? 'common.close' : 'common.done')} onPress={onClose} />
        {status === 'applied' && counts.changed > 0 && (
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('bulk.undo')}
            isPending={undo.isPending}
            onPress={undo.run}
          />
        )}
      </Row>
    );

  return (
    <Sheet title={t(`bulk.title.${status}`)} onClose={onClose} footer={footer}>
      <StatGrid
        stats={[
          { label: t(`bulk.changed.${status}`), value: counts.changed, color: 'green' },
          { label: t('common.unchanged'), value: counts.unchanged },
          { label: t('bulk.skipped'), value: counts.skipped, color: 'red' },
        ]}
      />
      {status !== 'undone' && edit.clearedCompareAtCount > 0 && (
        <Notice tone="amber" message={t('bulk.clearedCompareAt', { number: edit.clearedCompareAtCount })} />
      )}
      <BulkRows edit={edit} />
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormNumberField } from '@/components/form/FormFields';
import { getSubmitKeyProps } from '@/components/form/returnKey';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlays/Sheet';
import { useSession } from '@/context/SessionContext';
import { typedQuantity } from '@/hooks/form/typedFields';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useFormatter } from '@/hooks/useFormatter';
import { describeError } from '@/services/errorText';
import type { OutboxEntry } from '@/services/offline/edits';
import { ApiError } from '@midmak/domain/contract/errors';
import { positiveQuantityField } from '@midmak/domain/contract/fields';
import type { StockAdjustment } from '@midmak/domain/contract/stock';

const schema = z.object({ quantity: typedQuantity.pipe(positiveQuantityField) });

interface AdjustmentFixSheetProps {
  entry: OutboxEntry;
  adjustment: StockAdjustment;
  onClose: () => void;
}

/** Corrects the quantity of a rejected receipt or write-off in place, since later edits wait behind it. */
export function AdjustmentFixSheet({ entry, adjustment, onClose }: AdjustmentFixSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getProductName } = useFormatter();
  const { outbox, sync } = useSession();
  const form = useAppForm({
    draftKey: `adjustmentFix:${entry.idempotencyKey}`,
    schema,
    defaultValues: { quantity: String(adjustment.quantity) },
    onSubmit: ({ quantity }) =>
      outbox.replaceEdit(entry, { route: 'adjustStock', input: { ...adjustment, quantity } }, null),
    onSuccess() {
      void sync.runSync();
      onClose();
    },
  });

  return (
    <Sheet
      title={t(`stock.sheetTitle.${adjustment.reason}`)}
      subtitle={getProductName(entry.product)}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={form.submit} isPending={form.isPending} />}
    >
      {entry.error && (
        <Notice tone="red" message={describeError(t, new ApiError(entry.error.code, entry.error))} />
      )}
      <FormNumberField
        autoFocus
        kind="quantity"
        control={form.control}
        name="quantity"
        label={t('productFields.quantity')}
        {...getSubmitKeyProps(form.submit)}
      />
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormNumberField, FormTextField } from '@/components/form/FormFields';
import { getNextKeyProps, getSubmitKeyProps } from '@/components/form/returnKey';
import { Suggestions } from '@/components/form/Suggestions';
import { Sheet } from '@/components/overlays/Sheet';
import { typedQuantity } from '@/hooks/form/typedFields';
import { useAppForm, type AppForm } from '@/hooks/form/useAppForm';
import { useSubmitFormEdit } from '@/hooks/queries/edits';
import { useEditFeedback } from '@/hooks/useEditFeedback';
import { useFormatter } from '@/hooks/useFormatter';
import type { ProductState } from '@midmak/domain/contract/products';
import { routes } from '@midmak/domain/contract/routes';
import type { StockAdjustment } from '@midmak/domain/contract/stock';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { getOrCreateStockLine, getUnreservedQuantity } from '@midmak/domain/rules/stockLines';

const { shape } = routes.adjustStock.input;
const schema = z.object({ quantity: typedQuantity.pipe(shape.quantity), note: shape.note });

const WRITE_OFF_REASONS = ['damaged', 'expired', 'lost'] as const;

interface AdjustmentSheetProps {
  product: ProductState;
  warehouse: Warehouse;
  reason: StockAdjustment['reason'];
  onClose: () => void;
}

export function AdjustmentSheet({ product, warehouse, reason, onClose }: AdjustmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const unreserved = getUnreservedQuantity(getOrCreateStockLine(product, warehouse.id, [warehouse]));
  const submitEdit = useSubmitFormEdit();
  const showOutcome = useEditFeedback();
  const form: AppForm<z.input<typeof schema>, z.output<typeof schema>> = useAppForm({
    draftKey: `${reason}:${product.id}:${warehouse.id}`,
    schema,
    defaultValues: { quantity: '', note: '' },
    onSubmit: (values) =>
      submitEdit(
        product,
        {
          route: 'adjustStock',
          input: { productId: product.id, warehouseId: warehouse.id, reason, ...values },
        },
        form,
      ),
    onSuccess(outcome) {
      showOutcome(outcome);
      onClose();
    },
  });
  const { control } = form;

  return (
    <Sheet
      title={t(`stock.sheetTitle.${reason}`)}
      subtitle={warehouse.name}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={form.submit} isPending={form.isPending} />}
    >
      <FormNumberField
        autoFocus
        kind="quantity"
        control={control}
        name="quantity"
        label={t('productFields.quantity')}
        suffix={t(`unitAfterMany.${product.unit}`)}
        hint={t('stock.availableQuantity', { quantity: formatQuantity(unreserved, product.unit) })}
        {...getNextKeyProps(form.setFocus, 'note')}
      />
      {reason === 'received' ? (
        <FormTextField
          control={control}
          name="note"
          label={t('stock.note')}
          placeholder={t('stock.noteExample')}
          {...getSubmitKeyProps(form.submit)}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="note"
            label={t('common.reason')}
            {...getSubmitKeyProps(form.submit)}
          />
          <Suggestions
            control={control}
            name="note"
            suggestions={WRITE_OFF_REASONS.map((name) => t(`stock.writeOffReason.${name}`))}
          />
        </>
      )}
    </Sheet>
  );
}

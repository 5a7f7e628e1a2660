import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormNumberField } from '@/components/form/FormFields';
import { getSubmitKeyProps } from '@/components/form/returnKey';
import { Sheet } from '@/components/overlays/Sheet';
import { Segments } from '@/components/Segments';
import { useStore } from '@/context/SessionContext';
import { typedAmount } from '@/hooks/form/typedFields';
import { useAppForm } from '@/hooks/form/useAppForm';
import { formatNumber } from '@/services/format';
import type { BulkAction } from '@midmak/domain/contract/bulkEdits';
import { positiveAmountField } from '@midmak/domain/contract/fields';

const DIRECTIONS = ['raise', 'lower'] as const;
const MODES = ['amount', 'percent'] as const;

const schema = z.object({
  direction: z.enum(DIRECTIONS),
  mode: z.enum(MODES),
  value: typedAmount.pipe(positiveAmountField),
});

interface PriceChangeSheetProps {
  productCount: number;
  onSubmit: (action: BulkAction) => Promise<void>;
  onClose: () => void;
}

export function PriceChangeSheet({ productCount, onSubmit, onClose }: PriceChangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useStore();
  const { control, submit, isPending } = useAppForm({
    draftKey: 'bulkPrice',
    schema,
    defaultValues: { direction: 'raise', mode: 'amount', value: '' },
    onSubmit: (change) => onSubmit({ kind: 'change_price', ...change }),
  });
  const { value: direction, onChange: setDirection } = useController({ control, name: 'direction' }).field;
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;

  return (
    <Sheet
      title={t('bulk.priceTitle')}
      subtitle={t('products.count', { count: productCount, number: formatNumber(productCount) })}
      onClose={onClose}
      footer={<Button label={t('common.preview')} onPress={submit} isPending={isPending} />}
    >
      <Segments
        label={t('bulk.direction')}
        value={direction}
        onChange={setDirection}
        options={DIRECTIONS.map((value) => ({ value, label: t(`bulk.${value}`) }))}
      />
      <Segments
        label={t('bulk.mode')}
        value={mode}
        onChange={setMode}
        options={MODES.map((value) => ({ value, label: t(`bulk.${value}`) }))}
      />
      <FormNumberField
        autoFocus
        kind="amount"
        control={control}
        name="value"
        label={t('bulk.value')}
        suffix={mode === 'percent' ? '%' : t(`currency.${currency}`)}
        {...getSubmitKeyProps(submit)}
      />
    </Sheet>
  );
}

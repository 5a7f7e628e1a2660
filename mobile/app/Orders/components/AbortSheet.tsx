import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/form/FormFields';
import { Suggestions } from '@/components/form/Suggestions';
import { Sheet } from '@/components/overlays/Sheet';
import { OfflineReason } from '@/components/screen/OfflineReason';
import { useIsOnline } from '@/context/RuntimeContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useOrderWrite } from '@/hooks/queries/orders';
import { hasErrorCode } from '@/services/api/errors';
import { showSuccess } from '@/services/feedback';
import { requireRecord } from '@midmak/domain/contract/errors';
import { reasonField } from '@midmak/domain/contract/fields';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { OrderStatus } from '@midmak/domain/contract/orders';
import { getNextStatus } from '@midmak/domain/rules/orders';

const schema = z.object({ reason: reasonField });

const USUAL_REASONS = ['noStock', 'outOfArea', 'buyerAsked'] as const;

interface AbortSheetProps {
  orderId: string;
  expectedFrom: OrderStatus;
  onClose: () => void;
}

/** Rejects a new order or cancels an accepted one, with a reason. */
export function AbortSheet({ orderId, expectedFrom, onClose }: AbortSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const transitionOrder = useOrderWrite('transitionOrder');
  const to = requireRecord(getNextStatus(expectedFrom, 'abort'));
  const { control, submit, isPending } = useAppForm({
    draftKey: `abort:${orderId}`,
    schema,
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) =>
      transitionOrder({ id: orderId, expectedFrom, to, reason }).catch((error: unknown) => {
        if (hasErrorCode(error, 'order_changed')) onClose();
        throw error;
      }),
    onSuccess() {
      showSuccess(t('orders.statusChanged', { status: t(`orders.status.${to}`) }));
      onClose();
    },
  });
  const title = t(to === 'rejected' ? 'orders.rejectTitle' : 'orders.action.cancelled');

  return (
    <Sheet
      title={title}
      subtitle={t('orders.abortHint')}
      onClose={onClose}
      footer={
        <>
          <OfflineReason />
          <Button
            variant="danger"
            label={title}
            disabled={!isOnline}
            isPending={isPending}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        multiline
        minLineCount={2}
        control={control}
        name="reason"
        label={t('common.reason')}
        lengthLimit={LIMITS.reasonLength}
      />
      <Suggestions
        control={control}
        name="reason"
        suggestions={USUAL_REASONS.map((name) => t(`orders.abortReason.${name}`))}
      />
    </Sheet>
  );
}

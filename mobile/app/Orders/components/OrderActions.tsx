import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { OfflineReason } from '@/components/screen/OfflineReason';
import { useIsOnline } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import { useOrderWrite } from '@/hooks/queries/orders';
import { useAction } from '@/hooks/useAction';
import { showSuccess } from '@/services/feedback';
import type { OrderDetail, OrderStatus } from '@midmak/domain/contract/orders';
import { getNextStatus, type TargetStatus } from '@midmak/domain/rules/orders';
import { AbortSheet } from './AbortSheet';

/** A transition cannot be undone, so the button stays busy long enough to absorb a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

interface OrderActionsProps {
  order: OrderDetail;
  proofFileId: string | undefined;
  onAdvanced: () => void;
}

export function OrderActions({ order, proofFileId, onAdvanced }: OrderActionsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { localFiles } = useSession();
  const transitionOrder = useOrderWrite('transitionOrder');
  /** The status that she saw when she chose to reject or cancel. */
  const [abortedStatus, setAbortedStatus] = useState<OrderStatus | null>(null);
  const nextStatus = getNextStatus(order.status, 'advance');
  const abortStatus = getNextStatus(order.status, 'abort');

  const advance = useAction(async (to: TargetStatus) => {
    const minimumDuration = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
    const proofFiles = proofFileId && to === 'delivered' ? [{ id: proofFileId }] : [];
    await localFiles.sendWithUploads(proofFiles, async () => {
      const [proofUploadId] = await localFiles.uploadFiles(proofFiles, 'proof');
      await transitionOrder({ id: order.id, expectedFrom: order.status, to, proofUploadId });
    });
    showSuccess(t('orders.statusChanged', { status: t(`orders.status.${to}`) }));
    onAdvanced();
    await minimumDuration;
  });

  return (
    <>
      <OfflineReason />
      <Row wrap>
        {nextStatus && (
          <Button
            grow
            label={t(`orders.action.${nextStatus}`)}
            disabled={!isOnline}
            isPending={advance.isPending}
            onPress={() => advance.run(nextStatus)}
          />
        )}
        {abortStatus && (
          <Button
            variant="danger"
            label={t(`orders.action.${abortStatus}`)}
            disabled={!isOnline || advance.isPending}
            onPress={() => setAbortedStatus(order.status)}
          />
        )}
      </Row>
      {abortedStatus && (
        <AbortSheet orderId={order.id} expectedFrom={abortedStatus} onClose={() => setAbortedStatus(null)} />
      )}
    </>
  );
}

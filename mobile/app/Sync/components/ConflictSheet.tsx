import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useSession } from '@/context/SessionContext';
import { useServerProduct } from '@/hooks/queries/edits';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { getProductUpdate, type OutboxEntry } from '@/services/offline/edits';
import { listConflicts } from '@/services/offline/resolveConflict';
import { saveResolution } from '@/services/offline/submitEdit';
import type { ProductUpdate } from '@midmak/domain/contract/products';
import { FieldChoices, LineChoices } from './ConflictChoices';

/** The next question opens in the same place, so this one stays long enough to absorb a double tap. */
const ANSWER_DELAY_MS = 300;

/** Asks about the entry's conflicts one at a time, always against the server's latest values. */
export function ConflictSheet({ entry, onClose }: { entry: OutboxEntry; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getProductName } = useFormatter();
  const session = useSession();
  const product = useServerProduct(entry.product.id).data;
  const update = getProductUpdate(entry.edit);
  const resolution = useAction(async (resolved: ProductUpdate) => {
    await new Promise((resolve) => setTimeout(resolve, ANSWER_DELAY_MS));
    await saveResolution(session, entry, resolved);
  });
  if (product === undefined || !update) return null;

  const conflict = product ? listConflicts(entry, product)[0] : undefined;
  const choiceProps = { update, onResolve: resolution.run };
  return (
    <Sheet
      title={t(conflict?.kind === 'quantity' ? 'conflict.quantityTitle' : 'conflict.fieldTitle')}
      subtitle={getProductName(product ?? entry.product)}
      onClose={onClose}
      footer={<Button compact variant="text" label={t('conflict.later')} onPress={onClose} />}
    >
      {!product || !conflict ? (
        <>
          <AppText color="secondary">{t(product ? 'conflict.gone' : 'errors.product_deleted')}</AppText>
          <Button
            label={t(product ? 'common.retry' : 'common.done')}
            onPress={() => resolution.run(update)}
          />
        </>
      ) : conflict.kind === 'field' ? (
        <FieldChoices conflict={conflict} product={product} {...choiceProps} />
      ) : (
        <LineChoices conflict={conflict} product={product} {...choiceProps} />
      )}
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/SessionContext';
import { useSubmitEdit } from '@/hooks/queries/edits';
import { useAction, type Action } from '@/hooks/useAction';
import { useEditFeedback } from '@/hooks/useEditFeedback';
import { useFormatter } from '@/hooks/useFormatter';
import { showDialog, showSuccess } from '@/services/feedback';
import { isolateText } from '@/services/format';
import type { LocalProduct } from '@/services/offline/edits';
import { hasOpenOrders } from '@/services/offline/mirrorReads';
import type { ProductStatus } from '@midmak/domain/contract/products';
import { getTotalQuantity } from '@midmak/domain/rules/products';
import { createFieldUpdate } from '@midmak/domain/rules/productUpdates';

interface ProductActions {
  changeStatus: Action<[ProductStatus]>;
  deleteProduct: Action<[]>;
}

export function useProductActions(product: LocalProduct, onDeleted: () => void): ProductActions {
  const { t } = useTranslation();
  const { formatQuantity, getProductName } = useFormatter();
  const { database } = useSession();
  const submitEdit = useSubmitEdit();
  const showOutcome = useEditFeedback();

  async function saveStatus(status: ProductStatus): Promise<void> {
    showOutcome(
      await submitEdit(product, { route: 'updateProduct', input: createFieldUpdate(product, { status }) }),
    );
  }

  async function offerToHide(): Promise<void> {
    const choice = await showDialog({
      title: t('products.cannotDelete'),
      message: t('products.openOrdersHint'),
      cancelLabel: t('common.close'),
      choices:
        product.status === 'published'
          ? [{ id: 'hide', label: t('products.hideProduct'), variant: 'primary' }]
          : [],
    });
    if (choice) await saveStatus('hidden');
  }

  async function confirmAndDelete(): Promise<void> {
    if (await hasOpenOrders(database, product.id)) return offerToHide();
    const quantity = getTotalQuantity(product);
    const choice = await showDialog({
      title: t('products.deleteTitle', { name: isolateText(getProductName(product)) }),
      message:
        quantity > 0
          ? t('products.deleteWithStock', { quantity: formatQuantity(quantity, product.unit) })
          : t('products.deleteMessage'),
      choices: [{ id: 'delete', label: t('common.delete'), variant: 'danger' }],
    });
    if (!choice) return;
    const outcome = await submitEdit(
      product,
      { route: 'deleteProduct', input: { id: product.id } },
      { onQueued: onDeleted },
    );
    if (outcome === 'synced') showSuccess(t('products.deleted'));
    else showOutcome(outcome);
  }

  return { changeStatus: useAction(saveStatus), deleteProduct: useAction(confirmAndDelete) };
}

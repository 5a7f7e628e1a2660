import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '@/context/SessionContext';
import type { FormDraft } from '@/hooks/form/useDraftForm';
import type { LocalProduct } from '@/services/offline/edits';
import { findFirstEntry } from '@/services/offline/submitEdit';
import type { ProductState } from '@midmak/domain/contract/products';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { isEmptyUpdate } from '@midmak/domain/rules/productUpdates';
import {
  buildUpdate,
  getFormValues,
  mapErrorPaths,
  type ProductForm,
  type ProductFormValues,
} from './productForm';
import { useProductForm } from './useProductForm';

/** For the fields that a draft changes, she saw the product as it was then. For the rest, as it is now. */
function getSeenProduct(
  product: ProductState,
  draft: FormDraft<ProductFormValues, ProductState> | undefined,
): ProductState {
  if (!draft?.context) return product;
  const earlierFields = Object.entries(draft.context).filter(([name]) => name in draft.changes);
  return { ...product, ...Object.fromEntries(earlierFields) };
}

/** The form of an existing product. It remembers what she saw, which the save sends as expected values. */
export function useEditForm(
  product: LocalProduct,
  warehouses: Warehouse[],
  onParked: () => void,
): ProductForm {
  const navigation = useNavigation();
  const { drafts, outbox } = useSession();
  const draftKey = `product:${product.id}`;
  const [seenProduct, setSeenProduct] = useState(() => getSeenProduct(product, drafts.getDraft(draftKey)));

  const form = useProductForm({
    draftKey,
    onParked,
    draftContext: seenProduct,
    defaultValues: getFormValues(seenProduct, warehouses),
    buildEdit(values) {
      // The status on the screen is always the current one.
      const seen = { ...seenProduct, status: product.status };
      const input = buildUpdate(seen, values, warehouses);
      return isEmptyUpdate(input) && product.syncState !== 'failed'
        ? null
        : { product: seen, edit: { route: 'updateProduct', input } };
    },
  });

  const showRejection = useEffectEvent(() => {
    const entry = findFirstEntry(outbox, product.id);
    if (entry?.error?.fields) form.showFieldErrors(mapErrorPaths(entry.error.fields, entry.edit));
  });
  useEffect(() => showRejection(), []);

  // She may come back from the stock screen, having changed quantities there.
  const reloadIfUnchanged = useEffectEvent(() => {
    if (product === seenProduct || form.hasChanges()) return;
    setSeenProduct(product);
    form.markSaved(getFormValues(product, warehouses));
  });
  useEffect(() => navigation.addListener('focus', () => reloadIfUnchanged()), [navigation]);

  return form;
}

import { useSession } from '@/context/SessionContext';
import { useObservable } from '@/context/useObservable';
import { checkEdit } from '@/services/offline/checkEdit';
import type { Edit, OutboxEntry } from '@/services/offline/edits';
import { findServerProduct, listWarehouses } from '@/services/offline/mirrorReads';
import { submitEdit, type EditOutcome } from '@/services/offline/submitEdit';
import type { Product, ProductState } from '@midmak/domain/contract/products';
import { useMirrorQuery } from './mirrorQueries';
import type { Resource } from './resource';

/** `product` is as the seller saw it. `onQueued` runs as soon as the edit is safe in SQLite. */
type SubmitEdit = (product: ProductState, edit: Edit, onQueued?: () => void) => Promise<EditOutcome>;

export function useSubmitEdit(): SubmitEdit {
  const session = useSession();
  return async (product, edit, onQueued) => {
    checkEdit(product, edit, await listWarehouses(session.database), session.isOnline.getValue());
    return submitEdit(session, product, edit, onQueued);
  };
}

/** For a form: what she typed is at each moment in its draft or in the outbox, and never in both. */
export function useSubmitFormEdit(): (
  product: ProductState,
  edit: Edit,
  form: { markSaved(): void; markUnsaved(): void },
) => Promise<EditOutcome> {
  const submit = useSubmitEdit();
  return (product, edit, form) =>
    submit(product, edit, form.markSaved).catch((error: unknown) => {
      form.markUnsaved();
      throw error;
    });
}

export function useOutboxEntries(): OutboxEntry[] {
  return useObservable(useSession().outbox.entries);
}

export function useServerProduct(id: string): Resource<Product | null> {
  return useMirrorQuery(['products', 'serverCopy', id], (sql) => findServerProduct(sql, id));
}

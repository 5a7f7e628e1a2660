import { useSession } from '@/context/SessionContext';
import { useObservable } from '@/context/useObservable';
import type { Edit, OutboxEntry } from '@/services/offline/edits';
import { findServerProduct } from '@/services/offline/mirrorReads';
import { submitEdit, type EditOutcome, type SubmitOptions } from '@/services/offline/submitEdit';
import type { Product, ProductState } from '@midmak/domain/contract/products';
import { useIsMounted } from '../useIsMounted';
import { useMirrorQuery } from './mirrorQueries';
import type { Resource } from './resource';

type SubmitEdit = (product: ProductState, edit: Edit, options?: SubmitOptions) => Promise<EditOutcome>;

export function useSubmitEdit(): SubmitEdit {
  const session = useSession();
  const canShowRejection = useIsMounted();
  return (product, edit, options) => submitEdit(session, product, edit, { ...options, canShowRejection });
}

/** For a form: what she typed is at each moment in its draft or in the outbox, and never in both. */
export function useSubmitFormEdit(): (
  product: ProductState,
  edit: Edit,
  form: { draftKey: string; markSaved(): void; markUnsaved(): void },
) => Promise<EditOutcome> {
  const submit = useSubmitEdit();
  return (product, edit, { draftKey, markSaved, markUnsaved }) =>
    submit(product, edit, { draftKey, onQueued: markSaved }).catch((error: unknown) => {
      markUnsaved();
      throw error;
    });
}

export function useOutboxEntries(): OutboxEntry[] {
  return useObservable(useSession().outbox.entries);
}

export function useServerProduct(id: string): Resource<Product | null> {
  return useMirrorQuery(['products', 'serverCopy', id], (sql) => findServerProduct(sql, id));
}

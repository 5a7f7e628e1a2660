import { getFocusedRouteNameFromRoute, StackActions, useNavigation } from '@react-navigation/native';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useSubmitFormEdit } from '@/hooks/queries/edits';
import { useEditFeedback } from '@/hooks/useEditFeedback';
import type { Edit } from '@/services/offline/edits';
import { findFirstEntry, type EditOutcome } from '@/services/offline/submitEdit';
import { ApiError } from '@midmak/domain/contract/errors';
import type { ProductState } from '@midmak/domain/contract/products';
import {
  mapErrorPaths,
  productFormSchema,
  type ProductForm,
  type ProductFormOutput,
  type ProductFormValues,
} from './productForm';

interface ProductFormOptions {
  draftKey: string;
  draftContext?: ProductState;
  defaultValues: ProductFormValues;
  /** Returns null when there is nothing to save. */
  buildEdit: (values: ProductFormOutput) => { product: ProductState; edit: Edit } | null;
}

export function useProductForm({ buildEdit, ...options }: ProductFormOptions): ProductForm {
  const navigation = useNavigation();
  const { outbox } = useSession();
  const submitEdit = useSubmitFormEdit();
  const showOutcome = useEditFeedback();

  async function saveValues(values: ProductFormOutput): Promise<EditOutcome | null> {
    const change = buildEdit(values);
    if (!change) return null;
    try {
      return await submitEdit(change.product, change.edit, form);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // An edit that was merged into a rejected one is answered in terms of the merged edit.
      const entry = findFirstEntry(outbox, change.product.id);
      const rejectedEdit = entry?.error?.fields === error.fields ? entry.edit : change.edit;
      throw new ApiError(error.code, { fields: mapErrorPaths(error.fields, rejectedEdit) });
    }
  }

  /** Opened from any tab, the editor leads to the list. Opened from a warehouse or a queue, it returns there. */
  function closeEditor(): void {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name === 'Tabs' && getFocusedRouteNameFromRoute(previousRoute) !== 'Products') {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Products' }));
    } else {
      navigation.goBack();
    }
  }

  const form: ProductForm = useAppForm({
    ...options,
    schema: productFormSchema,
    onSubmit: saveValues,
    onSuccess(outcome) {
      if (outcome) showOutcome(outcome);
      if (navigation.isFocused()) closeEditor();
    },
  });
  return form;
}

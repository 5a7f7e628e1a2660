import { getFocusedRouteNameFromRoute, StackActions, useNavigation } from '@react-navigation/native';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useSubmitFormEdit } from '@/hooks/queries/edits';
import { useEditFeedback } from '@/hooks/useEditFeedback';
import type { Edit } from '@/services/offline/edits';
import type { EditOutcome } from '@/services/offline/submitEdit';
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
  /** Runs instead of closing the form when its edit has joined a rejected entry in the outbox. */
  onParked?: () => void;
}

export function useProductForm({ buildEdit, onParked, ...options }: ProductFormOptions): ProductForm {
  const navigation = useNavigation();
  const submitEdit = useSubmitFormEdit();
  const showOutcome = useEditFeedback();

  async function saveValues(values: ProductFormOutput): Promise<EditOutcome | null> {
    const change = buildEdit(values);
    if (!change) return null;
    try {
      return await submitEdit(change.product, change.edit, form);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      throw new ApiError(error.code, { fields: mapErrorPaths(error.fields, change.edit) });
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
      if (outcome === 'parked' && onParked) onParked();
      else if (navigation.isFocused()) closeEditor();
    },
  });
  return form;
}

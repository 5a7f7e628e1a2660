import { get, type FieldValues, type Path } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { ApiError, createValidationError, type FieldError } from '@midmak/domain/contract/errors';
import { encodeValueError } from '@midmak/domain/contract/validation';
import { useAction } from '../useAction';
import { useDraftForm, type DraftForm, type DraftFormOptions } from './useDraftForm';

interface AppFormOptions<Values extends FieldValues, Output, Result> extends DraftFormOptions<
  Values,
  Output
> {
  onSubmit: (values: Output) => Promise<Result>;
  /** Runs after the draft is deleted, so it can leave the screen with no question. */
  onSuccess?: (result: Result) => void;
}

export interface AppForm<Values extends FieldValues, Output> extends DraftForm<Values, Output> {
  submit: () => void;
  isPending: boolean;
  /** Returns the errors whose path is no field of the form. */
  showFieldErrors(errors: readonly FieldError[]): FieldError[];
}

/** A draft form with its submission. A rejection shows at its field, and any other failure as a toast. */
export function useAppForm<Values extends FieldValues, Output, Result>(
  options: AppFormOptions<Values, Output, Result>,
): AppForm<Values, Output> {
  const { onSubmit, onSuccess } = options;
  const form = useDraftForm(options);

  function showFieldErrors(errors: readonly FieldError[]): FieldError[] {
    const hasField = (path: string): boolean => get(form.getValues(), path) !== undefined;
    for (const [index, field] of errors.filter(({ path }) => hasField(path)).entries()) {
      form.setError(
        field.path as Path<Values>,
        { message: encodeValueError(field) },
        { shouldFocus: index === 0 },
      );
    }
    return errors.filter(({ path }) => !hasField(path));
  }

  function handleFailure(error: unknown): void {
    if (!(error instanceof ApiError) || error.fields.length === 0) throw error;
    const otherFields = showFieldErrors(error.fields);
    if (otherFields.length > 0) throw createValidationError(otherFields);
  }

  async function submitValues(values: Output): Promise<void> {
    Keyboard.dismiss();
    const result = await onSubmit(values);
    form.markSaved();
    onSuccess?.(result);
  }

  const { run, isPending } = useAction(() => form.handleSubmit(submitValues)().catch(handleFailure));
  return { ...form, isPending, showFieldErrors, submit: () => void run() };
}

import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  type UseControllerProps,
} from 'react-hook-form';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

interface FormField<Values extends FieldValues> extends ControllerRenderProps<Values> {
  error: string | undefined;
}

/** A successful submission closes or clears its form, so the field takes no input while one is pending. */
export function useFormField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output> & Pick<UseControllerProps<Values>, 'defaultValue' | 'rules'>,
): FormField<Values> {
  const { field, fieldState, formState } = useController(binding);
  return {
    ...field,
    onChange: formState.isSubmitting ? () => undefined : field.onChange,
    error: fieldState.error?.message,
  };
}

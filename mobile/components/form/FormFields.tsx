import { memo, useState, type ReactNode } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormField, type Binding } from '@/hooks/form/useFormField';
import { parseAmount, parseQuantity } from '@midmak/domain/rules/numbers';
import { IconButton } from '../IconButton';
import { SwitchRow } from '../SwitchRow';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Binding<Values, Output>, TextFieldProps {
  /** Another field whose error a change of this one may resolve. */
  dependentName?: Path<Values>;
  /** Rewrites the text when the user leaves the field, never while she types. */
  formatOnBlur?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  defaultValue,
  dependentName,
  formatOnBlur,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { ref, value, onChange, error } = useFormField({
    control,
    name,
    defaultValue: defaultValue as PathValue<Values, Path<Values>>,
    rules: { deps: dependentName },
  });

  function formatValue(): void {
    const text = formatOnBlur?.(value) ?? value;
    if (text !== value) onChange(text);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={formatValue}
      error={error}
      isWrapping={!props.isCode && !props.multiline}
      {...props}
    />
  );
}

const NUMBER_PARSERS = { amount: parseAmount, quantity: parseQuantity };

function NumberField<Values extends FieldValues, Output>({
  kind,
  ...props
}: FormTextFieldProps<Values, Output> & { kind: keyof typeof NUMBER_PARSERS }): ReactNode {
  function formatNumberText(text: string): string {
    const result = NUMBER_PARSERS[kind](text);
    return result.ok ? String(result.value) : text;
  }
  return (
    <FormTextField
      isCode
      selectTextOnFocus
      inputMode={kind === 'amount' ? 'decimal' : 'numeric'}
      formatOnBlur={formatNumberText}
      {...props}
    />
  );
}

/** Shows what was understood when the user leaves it. */
export const FormNumberField = memo(NumberField) as typeof NumberField;

export function FormPasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      variant="muted"
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={t(isVisible ? 'form.hideCharacters' : 'form.showCharacters')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormTextField
      isCode
      icon="lock-closed-outline"
      autoComplete="current-password"
      secureTextEntry={!isVisible}
      trailing={toggle}
      {...props}
    />
  );
}

export function FormPicker<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<PickerFieldProps<string>, 'value' | 'onChange'>): ReactNode {
  const { ref, value, onChange, error } = useFormField({ control, name });
  return <PickerField<string> ref={ref} value={value} onChange={onChange} error={error} {...props} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & { title: string; detail?: string }): ReactNode {
  const { value, onChange } = useFormField({ control, name });
  return <SwitchRow value={value} onChange={onChange} {...props} />;
}

import type { ReactNode } from 'react';
import type { FieldProps } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import type { Option } from '@/components/Segments';

interface OptionalPickerProps<Value> extends FieldProps {
  noneLabel: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | undefined) => void;
}

export function OptionalPicker<Value extends string>({
  noneLabel,
  options,
  value,
  onChange,
  ...field
}: OptionalPickerProps<Value>): ReactNode {
  return (
    <PickerField<Value | ''>
      {...field}
      options={[{ value: '', label: noneLabel }, ...options]}
      value={value ?? ''}
      onChange={(selected) => onChange(selected || undefined)}
    />
  );
}

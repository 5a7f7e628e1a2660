import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormField, type Binding } from '@/hooks/form/useFormField';
import { Chip } from '../ChipRow';
import { Row } from '../Layout';

/** Usual answers for a text field, which fill it with one tap. */
export function Suggestions<Values extends FieldValues, Output>({
  suggestions,
  ...binding
}: Binding<Values, Output> & { suggestions: readonly string[] }): ReactNode {
  const { value, onChange } = useFormField(binding);
  return (
    <Row wrap style={styles.row}>
      {suggestions.map((text) => (
        <Chip
          key={text}
          surface="panel"
          label={text}
          isSelected={value === text}
          onPress={() => onChange(text)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });

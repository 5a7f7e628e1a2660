import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { MenuRow } from '../MenuRow';
import type { Option } from '../Segments';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly (Option<Value> & { detail?: string })[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    sheet.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheet}>
      <Column role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <MenuRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            detail={option.detail}
            trailing={
              option.value === value ? (
                <Icon name="radio-button-on" />
              ) : (
                <Icon name="radio-button-off" color="secondary" />
              )
            }
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

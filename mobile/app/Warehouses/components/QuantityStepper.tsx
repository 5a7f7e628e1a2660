import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '@/components/form/Field';
import { getSubmitKeyProps } from '@/components/form/returnKey';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { playTapHaptic } from '@/services/feedback';
import type { ProductState, StockLine } from '@midmak/domain/contract/products';
import { parseQuantity } from '@midmak/domain/rules/numbers';
import { useQuantityEdit } from './useQuantityEdit';

/** A run of taps within this interval is saved as one movement. */
const STEP_COMMIT_DELAY_MS = 700;

interface QuantityStepperProps {
  product: ProductState;
  line: StockLine;
  /** Tells this line's controls from the others for a screen reader. */
  name: string;
}

/** An inline quantity. It saves on the tick, on Enter and when she leaves the field. */
export function QuantityStepper({ product, line, name }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const { text, error, isChanged, changeText, saveQuantity, discardText } = useQuantityEdit(product, line);
  const commitTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function typeText(nextText: string): void {
    clearTimeout(commitTimer.current);
    changeText(nextText);
  }

  function stepBy(delta: number): void {
    const current = parseQuantity(text);
    playTapHaptic();
    typeText(String(Math.max(0, (current.ok ? current.value : line.quantity) + delta)));
    commitTimer.current = setTimeout(saveQuantity, STEP_COMMIT_DELAY_MS);
  }

  const confirmButton = error ? (
    <IconButton variant="muted" icon="arrow-undo-outline" label={t('stock.revert')} onPress={discardText} />
  ) : (
    <IconButton variant="solid" icon="checkmark" label={t('stock.saveCount')} onPress={saveQuantity} />
  );

  return (
    <Column gap={4}>
      <Row gap={4}>
        <IconButton
          variant="tinted"
          icon="remove"
          label={t('stock.decrease', { name })}
          onPress={() => stepBy(-1)}
        />
        <TextField
          grow
          isCode
          isLabelHidden
          selectTextOnFocus
          inputMode="numeric"
          label={`${t('productFields.quantity')}: ${name}`}
          value={text}
          suffix={t(`unitAfterMany.${product.unit}`)}
          trailing={isChanged ? confirmButton : null}
          onChangeText={typeText}
          onBlur={saveQuantity}
          {...getSubmitKeyProps(saveQuantity)}
        />
        <IconButton
          variant="tinted"
          icon="add"
          label={t('stock.increase', { name })}
          onPress={() => stepBy(1)}
        />
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

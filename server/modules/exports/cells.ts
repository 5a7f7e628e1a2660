import type { OutputCell } from '../../sheets/protocol';

export function createLabelCell(text: string): OutputCell {
  return { type: 'label', value: text };
}

export function createAmountCell(amount: string | null): OutputCell {
  return amount === null ? null : { type: 'amount', value: amount };
}

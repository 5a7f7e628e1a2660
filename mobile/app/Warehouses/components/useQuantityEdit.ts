import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { typedQuantity } from '@/hooks/form/typedFields';
import { useSubmitEdit } from '@/hooks/queries/edits';
import { useDrafts, useDraftValue } from '@/hooks/useDrafts';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsMounted } from '@/hooks/useIsMounted';
import { hasErrorCode } from '@/services/api/errors';
import { describeError } from '@/services/errorText';
import { showToast } from '@/services/feedback';
import type { EditOutcome } from '@/services/offline/submitEdit';
import { ApiError } from '@midmak/domain/contract/errors';
import { quantityField } from '@midmak/domain/contract/fields';
import type { ProductState, StockLine } from '@midmak/domain/contract/products';
import { encodeValueError, parseInput } from '@midmak/domain/contract/validation';

const schema = typedQuantity.pipe(quantityField);

interface QuantityDraft {
  text: string;
  /** The quantity on the screen when she began to type. */
  seenQuantity: number;
}

interface QuantityEdit {
  text: string;
  error: string | undefined;
  isChanged: boolean;
  changeText: (text: string) => void;
  /** Reads the latest draft when called, so a delayed or repeated call is safe. */
  saveQuantity: () => Promise<void>;
  discardText: () => void;
}

/** The state of one inline quantity, from the first keystroke to the outbox. */
export function useQuantityEdit(product: ProductState, line: StockLine): QuantityEdit {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();
  const { getProductName } = useFormatter();
  const isMounted = useIsMounted();
  const drafts = useDrafts();
  const draftKey = `quantity:${line.id}`;
  const [draft, setDraft] = useDraftValue<QuantityDraft>(draftKey);
  const [error, setError] = useState<string>();
  /** The quantity on its way to the outbox, shown until `line` has it. */
  const [savingQuantity, setSavingQuantity] = useState<number>();
  const shownQuantity = savingQuantity ?? line.quantity;
  if (savingQuantity === line.quantity) setSavingQuantity(undefined);

  async function submitCount(quantity: number, expectedQuantity: number): Promise<void> {
    const input = { productId: product.id, warehouseId: line.warehouseId, quantity, expectedQuantity };
    let outcome: EditOutcome | undefined;
    setSavingQuantity(quantity);
    try {
      outcome = await submitEdit(product, { route: 'setStockLine', input }, { draftKey });
    } finally {
      // `line` is yet to be read again. A tap on its old quantity would conflict with her own queued edit.
      if (outcome !== 'queued') setSavingQuantity((current) => (current === quantity ? undefined : current));
    }
  }

  async function saveQuantity(): Promise<void> {
    const typed = drafts.getDraft<QuantityDraft>(draftKey);
    if (!typed) return;
    try {
      const quantity = parseInput(schema, typed.text);
      if (quantity === typed.seenQuantity) setDraft(undefined);
      else await submitCount(quantity, typed.seenQuantity);
    } catch (failure) {
      if (hasErrorCode(failure, 'unauthorized')) return;
      if (failure instanceof ApiError && isMounted())
        setError(encodeValueError(failure.fields[0] ?? failure));
      else showToast({ tone: 'red', title: describeError(t, failure), message: getProductName(product) });
    }
  }

  return {
    text: draft?.text ?? String(shownQuantity),
    error,
    isChanged: draft !== undefined,
    saveQuantity,
    changeText(text) {
      setError(undefined);
      setDraft({ text, seenQuantity: draft?.seenQuantity ?? shownQuantity });
    },
    discardText() {
      setError(undefined);
      setDraft(undefined);
    },
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { mapZodIssue } from '@midmak/domain/contract/validation';
import { isSameFieldValue } from '@midmak/domain/rules/productUpdates';
import { useDrafts } from '../useDrafts';

/** Only changed fields are stored, so that a draft does not bring back a record's old values. */
export interface FormDraft<Values, Context = unknown> {
  changes: Partial<Values>;
  context?: Context;
}

export interface DraftFormOptions<Values extends FieldValues, Output> {
  draftKey: string;
  /** Stored with the draft. */
  draftContext?: unknown;
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<Values>;
}

export interface DraftForm<Values extends FieldValues, Output> extends UseFormReturn<
  Values,
  unknown,
  Output
> {
  draftKey: string;
  isRestored: boolean;
  hasChanges(): boolean;
  /** Deletes the draft, and makes `values`, or else the current values, the unchanged state. */
  markSaved(values?: Values): void;
  /** Reverses `markSaved`, for a save that was then rejected. */
  markUnsaved(): void;
}

export function pickChanges<Values extends FieldValues>(
  values: Values,
  savedValues: Values,
): Partial<Values> {
  const entries = Object.entries(values).filter(
    ([name, value]) => !/password/i.test(name) && !isSameFieldValue(value, savedValues[name]),
  );
  return Object.fromEntries(entries) as Partial<Values>;
}

/** A form that writes each change to SQLite, passwords aside, and opens with what was left there. */
export function useDraftForm<Values extends FieldValues, Output>(
  options: DraftFormOptions<Values, Output>,
): DraftForm<Values, Output> {
  const { draftKey, draftContext, schema, defaultValues } = options;
  const drafts = useDrafts();
  const [restoredDraft] = useState(() => drafts.getDraft<FormDraft<Values>>(draftKey));
  const savedValues = useRef(defaultValues);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: mapZodIssue }),
    defaultValues: { ...defaultValues, ...restoredDraft?.changes } as DefaultValues<Values>,
  });

  function getChanges(): Partial<Values> | null {
    const changes = pickChanges(form.getValues(), savedValues.current);
    return Object.keys(changes).length > 0 ? changes : null;
  }

  function writeDraft(): void {
    const changes = getChanges();
    drafts.setDraft(draftKey, changes ? { changes, context: draftContext } : undefined);
  }

  useEffect(() => form.subscribe({ formState: { values: true }, callback: writeDraft }));

  return {
    ...form,
    draftKey,
    isRestored: restoredDraft !== undefined,
    hasChanges: () => getChanges() !== null,
    markSaved(values) {
      savedValues.current = structuredClone(values ?? form.getValues());
      if (values) form.reset(values);
      writeDraft();
    },
    markUnsaved() {
      savedValues.current = defaultValues;
      writeDraft();
    },
  };
}

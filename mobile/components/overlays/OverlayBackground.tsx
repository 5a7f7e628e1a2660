import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSelectedValue } from '@/context/useObservable';
import { openDialog } from '@/services/feedback';
import { createObservable } from '@/services/observable';
import { Column } from '../Layout';

const openSheetCount = createObservable(0);

export function useSheetRegistration(): void {
  useEffect(() => {
    openSheetCount.setValue(openSheetCount.getValue() + 1);
    return () => openSheetCount.setValue(openSheetCount.getValue() - 1);
  }, []);
}

/** Whether a sheet or a dialog is open. */
export function useHasOverlay(): boolean {
  const hasSheet = useSelectedValue(openSheetCount, (count) => count > 0);
  const hasDialog = useSelectedValue(openDialog, (dialog) => dialog !== null);
  return hasSheet || hasDialog;
}

/**
 * Hides its children from a phone's screen reader while a sheet or dialog is open. Android ignores
 * `aria-modal`, and iOS hides only the siblings of a modal view, of which one in a portal has none.
 */
export function OverlayBackground({ children }: PropsWithChildren): ReactNode {
  const hasOverlay = useHasOverlay();
  return (
    <Column grow collapsable={false} aria-hidden={Platform.OS !== 'web' && hasOverlay}>
      {children}
    </Column>
  );
}

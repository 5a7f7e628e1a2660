import { useState, type ReactNode } from 'react';
import { useOutboxEntries } from '@/hooks/queries/edits';
import { hasConflict } from '@/services/offline/resolveConflict';
import { ConflictSheet } from './components/ConflictSheet';

/** Asks about each conflict as it arises. One that she puts off stays in the sync queue. */
export function ConflictHost(): ReactNode {
  const conflictEntries = useOutboxEntries().filter(hasConflict);
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  const entry = conflictEntries.find(({ idempotencyKey }) => !dismissedKeys.includes(idempotencyKey));
  if (!entry) return null;
  return (
    <ConflictSheet
      key={entry.sequence}
      entry={entry}
      onClose={() => setDismissedKeys(conflictEntries.map(({ idempotencyKey }) => idempotencyKey))}
    />
  );
}

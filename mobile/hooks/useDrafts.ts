import { useSyncExternalStore } from 'react';
import { useRuntime } from '@/context/RuntimeContext';
import { useOptionalSession } from '@/context/SessionContext';
import type { Drafts } from '@/services/offline/drafts';

export function useDrafts(): Drafts {
  const { anonymousDrafts } = useRuntime();
  return useOptionalSession()?.drafts ?? anonymousDrafts;
}

/** State that survives a restart, and that all components with the same key share. Setting undefined deletes it. */
export function useDraftValue<Value>(key: string): [Value | undefined, (value: Value | undefined) => void] {
  const drafts = useDrafts();
  const value = useSyncExternalStore(drafts.subscribe, () => drafts.getDraft<Value>(key));
  return [value, (nextValue) => drafts.setDraft(key, nextValue)];
}

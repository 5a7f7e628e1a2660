import { useState } from 'react';
import { useRuntime } from '@/context/RuntimeContext';
import { useOptionalSession } from '@/context/SessionContext';
import type { Drafts } from '@/services/offline/drafts';

export function useDrafts(): Drafts {
  const { anonymousDrafts } = useRuntime();
  return useOptionalSession()?.drafts ?? anonymousDrafts;
}

/** State that survives a restart. Setting undefined deletes it. `key` must not change while mounted. */
export function useDraftValue<Value>(key: string): [Value | undefined, (value: Value | undefined) => void] {
  const drafts = useDrafts();
  const [value, setValue] = useState(() => drafts.getDraft<Value>(key));

  function saveValue(nextValue: Value | undefined): void {
    setValue(nextValue);
    drafts.setDraft(key, nextValue);
  }
  return [value, saveValue];
}

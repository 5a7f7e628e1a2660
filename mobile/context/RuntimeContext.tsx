import { createContext, use } from 'react';
import type { Runtime } from '@/services/runtime';
import { useObservable } from './useObservable';

const RuntimeContext = createContext<Runtime | null>(null);

export const RuntimeProvider = RuntimeContext.Provider;

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeProvider');
  return runtime;
}

export function useIsOnline(): boolean {
  return useObservable(useRuntime().isOnline);
}

import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import type { UserSession } from '@/services/session/userSession';
import type { Account } from '@midmak/domain/contract/accounts';
import type { Store } from '@midmak/domain/contract/stores';
import { useRuntime } from './RuntimeContext';
import { useObservable } from './useObservable';

const SessionContext = createContext<UserSession | null>(null);

/** Mounts its children anew for each session, so that no screen keeps another user's state. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const session = useObservable(useRuntime().auth.session);
  if (!session) return children;
  return (
    <SessionContext key={session.id} value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useOptionalSession(): UserSession | null {
  return use(SessionContext);
}

export function useSession(): UserSession {
  const session = useOptionalSession();
  if (!session) throw new Error('useSession must be called while signed in');
  return session;
}

export function useAccount(): Account {
  return useObservable(useSession().account);
}

export function useStore(): Store {
  const { store } = useAccount();
  if (!store) throw new Error('useStore must be called after store setup');
  return store;
}

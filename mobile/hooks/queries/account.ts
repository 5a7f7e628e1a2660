import { useSession } from '@/context/SessionContext';
import type { UserSession } from '@/services/session/userSession';
import type { DeletionCheck } from '@midmak/domain/contract/accounts';
import type { Store } from '@midmak/domain/contract/stores';
import type { Resource } from './resource';
import { useServerQuery, useServerWrite, type Write } from './serverQueries';

/** A failure leaves the saved account in place. So does a save made meanwhile, which is newer. */
export function refreshAccount({ api, account, saveAccount }: UserSession): void {
  const savedAccount = account.getValue();
  api
    .callRoute('getAccount', {})
    .then((fetchedAccount) => (account.getValue() === savedAccount ? saveAccount(fetchedAccount) : undefined))
    .catch(() => undefined);
}

export function useUpdateProfile(): Write<'updateProfile'> {
  return useServerWrite('updateProfile', [], useSession().saveAccount);
}

export function useStoreWrite<Name extends 'createStore' | 'updateStore'>(name: Name): Write<Name> {
  const { account, saveAccount } = useSession();
  return useServerWrite(name, [], (store: Store) => saveAccount({ ...account.getValue(), store }));
}

export function useAccountWrite<Name extends 'changePassword' | 'deleteAccount'>(name: Name): Write<Name> {
  return useServerWrite(name, ['home']);
}

/** Orders, withdrawals and the balance decide it, and a change to any of them changes `home`. */
export function useDeletionCheck(): Resource<DeletionCheck> {
  return useServerQuery('home', 'checkAccountDeletion', {});
}

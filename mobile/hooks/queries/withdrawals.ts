import { useQueryClient } from '@tanstack/react-query';
import type { BankAccount, Withdrawal } from '@midmak/domain/contract/withdrawals';
import type { PagedResource, Resource } from './resource';
import { getServerKey, useServerList, useServerQuery, useServerWrite, type Write } from './serverQueries';

export function useBankAccount(): Resource<BankAccount | null> {
  return useServerQuery('finance', 'getBankAccount', {});
}

export function useSaveBankAccount(): Write<'saveBankAccount'> {
  const queryClient = useQueryClient();
  return useServerWrite('saveBankAccount', ['finance'], (account) =>
    queryClient.setQueryData(getServerKey('finance', 'getBankAccount', {}), account),
  );
}

export function useWithdrawals(): PagedResource<Withdrawal> {
  return useServerList('finance', 'listWithdrawals', {});
}

export function useRequestWithdrawal(): Write<'requestWithdrawal'> {
  return useServerWrite('requestWithdrawal', ['finance', 'home']);
}

import type { ReactNode } from 'react';
import { useFinanceSummary, useLedger, useUpcomingReleases } from '@/hooks/queries/finance';
import { useNotifications } from '@/hooks/queries/notifications';
import { useOrders } from '@/hooks/queries/orders';
import { useProducts } from '@/hooks/queries/products';
import { useRatingSummary, useReviews } from '@/hooks/queries/reviews';
import { useTicket, useTickets } from '@/hooks/queries/tickets';
import { useWarehouses } from '@/hooks/queries/warehouses';
import { useBankAccount, useWithdrawals } from '@/hooks/queries/withdrawals';

function TicketCopy({ id }: { id: string }): ReactNode {
  useTicket(id);
  return null;
}

/** Renders nothing. It keeps the main reads fetched and saved, so that they open at once and work offline. */
export function OfflineCopies(): ReactNode {
  useProducts({});
  useWarehouses();
  useOrders({});
  useFinanceSummary();
  useLedger();
  useUpcomingReleases();
  useBankAccount();
  useWithdrawals();
  useReviews();
  useRatingSummary();
  useNotifications();
  return useTickets().data?.map(({ id }) => <TicketCopy key={id} id={id} />);
}

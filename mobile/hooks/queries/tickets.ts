import { useQueryClient } from '@tanstack/react-query';
import type { Ticket, TicketDetail } from '@midmak/domain/contract/tickets';
import type { PagedResource, Resource } from './resource';
import { getServerKey, useServerList, useServerQuery, useServerWrite, type Write } from './serverQueries';

export function useTickets(): PagedResource<Ticket> {
  return useServerList('tickets', 'listTickets', {});
}

export function useTicket(id: string): Resource<TicketDetail> {
  return useServerQuery('tickets', 'getTicket', { id });
}

export function useTicketWrite<Name extends 'createTicket' | 'addTicketMessage'>(name: Name): Write<Name> {
  const queryClient = useQueryClient();
  return useServerWrite(name, ['tickets', 'home'], (ticket: TicketDetail) =>
    queryClient.setQueryData(getServerKey('tickets', 'getTicket', { id: ticket.id }), ticket),
  );
}

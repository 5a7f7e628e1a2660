import type { OrderStatus } from '@midmak/domain/contract/orders';
import type { DisplayStatus } from '@midmak/domain/contract/products';
import type { TicketStatus } from '@midmak/domain/contract/tickets';
import type { WithdrawalStatus } from '@midmak/domain/contract/withdrawals';
import type { Tone } from './theme';

export const STATUS_TONES: Record<OrderStatus | DisplayStatus | TicketStatus | WithdrawalStatus, Tone> = {
  new: 'amber',
  requested: 'amber',
  awaiting_seller: 'amber',
  accepted: 'blue',
  processing: 'blue',
  open: 'blue',
  preparing: 'violet',
  shipped: 'cyan',
  published: 'green',
  delivered: 'green',
  paid: 'green',
  resolved: 'green',
  rejected: 'red',
  out_of_stock: 'red',
  draft: 'grey',
  hidden: 'grey',
  cancelled: 'grey',
  closed: 'grey',
};

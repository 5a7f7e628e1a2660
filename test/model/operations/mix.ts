import { repeatWrite } from '../transport';
import { adjustStock, changePrice, countStock, transferStock } from './catalogue';
import { adjustBalance, requestWithdrawal, settleWithdrawal } from './finance';
import { addAgentMessage, addReview, addSellerMessage } from './messages';
import { abortOrder, advanceOrder, cancelOrder, placeOrder, refundOrder } from './orders';

function repeatEarlierWrite(run, seller, random) {
  if (run.confirmedWrites.length === 0) return placeOrder(run, seller, random);
  run.counts.add('late repeats');
  return repeatWrite(run, random.pickItem(run.confirmedWrites));
}

const OPERATION_PERCENTAGES = [
  [advanceOrder, 35],
  [placeOrder, 8],
  [abortOrder, 2],
  [cancelOrder, 2],
  [refundOrder, 5],
  [countStock, 8],
  [adjustStock, 7],
  [transferStock, 6],
  [changePrice, 4],
  [adjustBalance, 4],
  [requestWithdrawal, 3],
  [settleWithdrawal, 7],
  [addReview, 2],
  [addSellerMessage, 1],
  [addAgentMessage, 1],
  [repeatEarlierWrite, 5],
];

/** Each operation sends one write, and adds the effect of a confirmed one to `run.expected`. */
export const WEIGHTED_OPERATIONS = OPERATION_PERCENTAGES.flatMap(([operation, percentage]) =>
  Array(percentage).fill(operation),
);

import { randomUUID } from 'node:crypto';
import { sendWrite } from '../transport';

export async function addReview(run, seller, random) {
  const text = randomUUID();
  const input = {
    externalId: text,
    text,
    productId: random.pickItem(seller.productIds),
    stars: random.pickInteger(1, 5),
    buyerDisplay: 'خالد',
  };
  if (await sendWrite(run, run.platform, 'createReview', input)) run.expected.add(`review ${text}`);
}

export async function addSellerMessage(run, seller) {
  const body = randomUUID();
  if (await sendWrite(run, seller, 'addTicketMessage', { id: seller.ticketId, body }))
    run.expected.add(`message ${body}`);
}

export async function addAgentMessage(run, seller) {
  const body = randomUUID();
  const input = { id: seller.ticketId, externalId: body, body };
  if (await sendWrite(run, run.platform, 'addAgentMessage', input)) run.expected.add(`message ${body}`);
}

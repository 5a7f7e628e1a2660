import { answerTicket, createTicket, listIds, orderProduct } from '../support/actions';
import { describeBackends } from '../support/backends';
import { createSeller, createStockedProduct, uploadImage } from '../support/factories';

describeBackends((server) => {
  let seller;
  let ticket;
  beforeEach(async () => {
    server.clock.freezeAt('2027-01-01T10:00:00.000Z');
    seller = await createSeller(server);
    ticket = await createTicket(seller);
  });

  const postMessage = (attachmentIds) =>
    seller.callRoute('addTicketMessage', { id: ticket.id, body: 'ما زالت قائمة', attachmentIds });
  const uploadAttachments = async (count) =>
    listIds(await Promise.all(Array.from({ length: count }, () => uploadImage(seller, 'ticket'))));

  test("an agent's message with no status awaits the seller", async () => {
    expect(await answerTicket(server, ticket, { body: 'أرسل الإيصال' })).toMatchObject({
      status: 'awaiting_seller',
      messages: [{ authorRole: 'seller' }, { authorRole: 'agent', body: 'أرسل الإيصال' }],
    });
  });

  test("the seller's message makes the ticket open", async () => {
    await answerTicket(server, ticket, { body: 'أرسل الإيصال' });

    expect(await postMessage()).toMatchObject({ status: 'open' });
  });

  test("an agent's message needs a body or a status", async () => {
    await expect(answerTicket(server, ticket, {})).rejects.toMatchObject({
      fields: [{ path: 'body', code: 'required' }],
    });
  });

  test('a ticket reopens exactly 168 hours after it was resolved', async () => {
    await answerTicket(server, ticket, { status: 'resolved' });
    server.clock.advanceBy({ hours: 168 });

    expect(await postMessage()).toMatchObject({ status: 'open' });
  });

  test('a second resolution starts a new period for reopening', async () => {
    await answerTicket(server, ticket, { status: 'resolved' });
    server.clock.advanceBy({ days: 6 });
    await postMessage();
    await answerTicket(server, ticket, { status: 'resolved' });
    server.clock.advanceBy({ days: 6 });

    expect(await postMessage()).toMatchObject({ status: 'open' });
  });

  describe('168 hours and one second after it was resolved', () => {
    beforeEach(async () => {
      await answerTicket(server, ticket, { status: 'resolved' });
      server.clock.advanceBy({ hours: 168, seconds: 1 });
    });

    test('a ticket is listed as closed', async () => {
      expect(await seller.listAll('listTickets', { status: 'closed' })).toMatchObject([{ status: 'closed' }]);
      expect(await seller.listAll('listTickets', { status: 'resolved' })).toEqual([]);
    });

    test('neither side can reopen it', async () => {
      await expect(postMessage()).rejects.toMatchObject({ status: 422, code: 'ticket_closed' });
      await expect(answerTicket(server, ticket, { status: 'open' })).rejects.toMatchObject({
        code: 'ticket_closed',
      });
    });
  });

  test('Home counts the tickets that are open or await the seller', async () => {
    for (const status of ['awaiting_seller', 'resolved', 'closed'])
      await answerTicket(server, await createTicket(seller), { status });

    expect(await seller.callRoute('getHome')).toMatchObject({ openTickets: 2 });
  });

  test('a ticket names its linked order', async () => {
    const order = await orderProduct(seller, await createStockedProduct(seller), 1);

    expect(await createTicket(seller, { orderId: order.id })).toMatchObject({ orderNumber: order.number });
  });

  test('three attachments keep their order and carry lasting addresses', async () => {
    const attachmentIds = await uploadAttachments(3);
    const { messages } = await postMessage(attachmentIds);

    expect(messages[1].attachmentUrls).toEqual(attachmentIds.map((id) => `${server.apiUrl}/uploads/${id}`));
  });

  test('a fourth attachment is refused', async () => {
    await expect(postMessage(await uploadAttachments(4))).rejects.toMatchObject({
      fields: [{ path: 'attachmentIds', code: 'too_many', limit: 3 }],
    });
  });

  test('a refused message does not reopen the ticket', async () => {
    const resolved = await answerTicket(server, ticket, { status: 'resolved' });
    const productPhoto = await uploadImage(seller, 'product');

    await expect(postMessage([productPhoto.id])).rejects.toMatchObject({ code: 'upload_not_found' });
    expect(await seller.callRoute('getTicket', { id: ticket.id })).toEqual(resolved);
  });
});

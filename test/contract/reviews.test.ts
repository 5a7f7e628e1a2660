import { createReview, listIds, readProduct } from '../support/actions';
import { describeBackends } from '../support/backends';
import { createProduct, createSeller } from '../support/factories';

describeBackends((server) => {
  let seller;
  let product;
  let review;
  beforeEach(async () => {
    seller = await createSeller(server);
    product = await createProduct(seller);
    review = await createReview(server, product, 2);
  });

  const postReply = (reply) => seller.callRoute('replyToReview', { id: review.id, reply });
  const markRead = ({ id }) => seller.callRoute('markReviewRead', { id });

  test('an edit replaces the reply, trimmed', async () => {
    await postReply('شكراً');

    expect(await postReply('  نعتذر \n')).toMatchObject({ reply: 'نعتذر' });
  });

  test('a blank edit is refused and keeps the reply', async () => {
    await postReply('شكراً');

    await expect(postReply(' \u200f ')).rejects.toMatchObject({
      fields: [{ path: 'reply', code: 'required' }],
    });
    expect(await markRead(review)).toMatchObject({ reply: 'شكراً' });
  });

  test('a reply has at most 500 code points', async () => {
    expect(await postReply('👍'.repeat(500))).toMatchObject({ reply: '👍'.repeat(500) });
    await expect(postReply('ش'.repeat(501))).rejects.toMatchObject({
      fields: [{ code: 'too_long', limit: 500 }],
    });
  });

  test("opening a review lowers Home's unread count", async () => {
    await markRead(await createReview(server, product, 5));

    expect(await seller.callRoute('getHome')).toMatchObject({ unreadReviews: 1 });
  });

  test("the rating and the histogram count the product's own reviews", async () => {
    for (const stars of [5, 4]) await createReview(server, product, stars);
    await createReview(server, await createProduct(seller), 1);

    const { histogram } = await seller.callRoute('getRatingSummary', { productId: product.id });
    expect(histogram.map((row) => row.count)).toEqual([0, 1, 0, 1, 1]);
    expect(await readProduct(seller, product)).toMatchObject({ ratingAvg: 3.67, ratingCount: 3 });
  });

  test.each([1, 2, 3])('pages of %d list unread reviews first, then newest first', async (limit) => {
    const olderRead = await markRead(await createReview(server, product, 3));
    const newerUnread = await createReview(server, product, 4);
    const newerRead = await markRead(await createReview(server, product, 5));

    expect(listIds(await seller.listAll('listReviews', { limit }))).toEqual(
      listIds([newerUnread, review, newerRead, olderRead]),
    );
  });

  test('a review that is read between two pages is listed once', async () => {
    const newer = await createReview(server, product, 5);
    const firstPage = await seller.callRoute('listReviews', { limit: 1 });
    await Promise.all([newer, review].map(markRead));
    const secondPage = await seller.callRoute('listReviews', { cursor: firstPage.nextCursor });

    expect(listIds([...firstPage.items, ...secondPage.items])).toEqual([newer.id, review.id]);
  });

  test('the marketplace lists the replies', async () => {
    await createReview(server, product, 5);
    await postReply('شكراً');

    expect(
      await server.platform.listAll('listPlatformReviews', { storeId: seller.store.id, status: 'replied' }),
    ).toMatchObject([{ id: review.id, reply: 'شكراً' }]);
  });
});

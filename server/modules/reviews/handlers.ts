import { requireRecord } from '@midmak/domain/contract/errors';
import type { Review } from '@midmak/domain/contract/reviews';
import type { Context, ModuleHandlers } from '../../context';
import type { ApiRequest } from '../../http/handlers';
import { queueWebhook } from '../../jobs/webhooks';
import { markChanged, writeStore } from '../../writes/storeWrite';
import { createNotifications } from '../notifications/save';
import { requireOwnRecord } from '../ownership';
import { findProduct, getProduct } from '../products/queries';
import { announceProductChanges } from '../products/save';
import { findReview, getRatingSummary, listReviewsNewestFirst, listReviewsUnreadFirst } from './queries';

async function markReviewRead(
  context: Context,
  request: ApiRequest<'markReviewRead' | 'replyToReview'>,
  reply?: string,
): Promise<Review> {
  const { input, caller } = request;
  await writeStore(context, request, caller, async (transaction) => {
    const { id, productId, readBySeller } = requireOwnRecord(await findReview(transaction, input.id), caller);
    const readRevision = readBySeller ? undefined : transaction.store.revision;
    await transaction.db
      .updateTable('reviews')
      .set({ readBySeller: true, readRevision, reply })
      .where('id', '=', id)
      .execute();
    if (reply) queueWebhook(transaction, 'review.replied', { reviewId: id, productId });
    markChanged(transaction, 'reviews', 'home');
  });
  return requireOwnRecord(await findReview(context, input.id), caller);
}

export const reviewHandlers = {
  listReviews: (context, { input, caller }) =>
    listReviewsUnreadFirst(context, { ...input, storeId: caller.storeId }),
  listPlatformReviews: (context, { input }) => listReviewsNewestFirst(context, input),
  getRatingSummary: (context, { input, caller }) =>
    getRatingSummary(context, { ...input, storeId: caller.storeId }),
  markReviewRead: (context, request) => markReviewRead(context, request),
  replyToReview: (context, request) => markReviewRead(context, request, request.input.reply),

  async getReview(context, { input, caller }) {
    return requireOwnRecord(await findReview(context, input.id), caller);
  },

  async getPlatformReview(context, { input }) {
    return requireRecord(await findReview(context, input.id));
  },

  async createReview(context, request) {
    const { externalId, ...fields } = request.input;
    const { productId, stars } = fields;
    const { storeId } = requireRecord(await findProduct(context, productId));
    const target = { storeId, externalKey: { parentId: productId, externalId } };

    const id = await writeStore(context, request, target, async (transaction) => {
      const { db, store, now, recordId } = transaction;
      const { nameAr, nameEn } = await getProduct(transaction, storeId, productId);
      await db
        .insertInto('reviews')
        .values({ ...fields, id: recordId, storeId, createdAt: now })
        .execute();

      const { ratingAvg, ratingCount } = await getRatingSummary(transaction, { productId });
      await db
        .updateTable('products')
        .set({ ratingAvg, ratingCount, revision: store.revision })
        .where('id', '=', productId)
        .execute();
      announceProductChanges(transaction, [productId]);
      createNotifications(transaction, [{ kind: 'review', recordId, stars, nameAr, nameEn }]);
      markChanged(transaction, 'reviews', 'home');
    });
    return requireRecord(await findReview(context, id));
  },
} satisfies ModuleHandlers;

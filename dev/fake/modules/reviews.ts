import type { RatingSummary, Review } from '@midmak/domain/contract/reviews';
import { cutReviewPage, decodeReviewCursor } from '@midmak/domain/rules/reviewPaging';
import { summarizeRatings } from '@midmak/domain/rules/reviews';
import type { ApiRequest } from '@midmak/server/http/handlers';
import { markChanged } from '@midmak/server/writes/storeWrite';
import type { FakeContext, FakeHandlers } from '../context';
import { cutPage } from '../table';
import { writeStore } from '../writes';
import { getStoreProduct } from './catalogue';
import { createNotifications } from './notifications';

function getRatingSummary({ db }: FakeContext, filter: Partial<Review>): RatingSummary {
  return summarizeRatings(db.reviews.listRows(filter).map(({ stars }) => ({ stars, count: 1 })));
}

function markReviewRead(
  context: FakeContext,
  request: ApiRequest<'markReviewRead' | 'replyToReview'>,
): Review {
  const { db } = context;
  const { id } = request.input;
  writeStore(context, request, request.caller, (write) => {
    if (!db.reviews.getRow(id, { storeId: write.storeId }).readBySeller) db.revisions.set(id, db.revision);
    db.reviews.updateRow(id, { ...request.input, readBySeller: true });
    markChanged(write, 'reviews', 'home');
  });
  return db.reviews.getRow(id);
}

export const reviewHandlers = {
  markReviewRead,
  replyToReview: markReviewRead,
  getReview: ({ db }, { input, caller: { storeId } }) => db.reviews.getRow(input.id, { storeId }),
  getPlatformReview: ({ db }, { input }) => db.reviews.getRow(input.id),
  getRatingSummary: (context, { input, caller: { storeId } }) =>
    getRatingSummary(context, { ...input, storeId }),

  listReviews({ db }, { input, caller: { storeId } }) {
    const { baseRevision, unreadBefore, readBefore } = decodeReviewCursor(input.cursor, db.revision);
    const wasRead = (review: Review): boolean => (db.revisions.get(review.id) ?? Infinity) <= baseRevision;
    const reviews = db.reviews.listRows({ storeId, productId: input.productId }).reverse();
    const unread = reviews.filter((review) => !wasRead(review) && review.sequence < unreadBefore);
    const read = reviews.filter((review) => wasRead(review) && review.sequence < readBefore);
    return cutReviewPage({ unread, read }, input.limit, baseRevision);
  },

  listPlatformReviews({ db }, { input }) {
    const reviews = db.reviews
      .listRows({ storeId: input.storeId, productId: input.productId })
      .filter((review) => !input.status || input.status === (review.reply ? 'replied' : 'unreplied'));
    return cutPage(reviews, input);
  },

  createReview(context, request) {
    const { db } = context;
    const { externalId, ...fields } = request.input;
    const { id: productId, storeId } = db.products.getRow(fields.productId);
    const externalKey = { parentId: productId, externalId };

    const id = writeStore(context, request, { storeId, externalKey }, (write) => {
      const { recordId, now } = write;
      const { nameAr, nameEn } = getStoreProduct(write, storeId, productId);
      db.reviews.saveRow({
        ...fields,
        id: recordId,
        storeId,
        sequence: db.reviews.takeSequence(),
        productNameAr: nameAr,
        productNameEn: nameEn,
        reply: null,
        readBySeller: false,
        createdAt: now,
      });
      const { ratingAvg, ratingCount } = getRatingSummary(write, { productId });
      db.products.updateRow(productId, { ratingAvg, ratingCount });
      db.revisions.set(productId, db.revision);
      createNotifications(write, [{ kind: 'review', recordId, stars: fields.stars, nameAr, nameEn }]);
      markChanged(write, 'catalogue', 'reviews', 'home');
    });
    return db.reviews.getRow(id);
  },
} satisfies FakeHandlers;

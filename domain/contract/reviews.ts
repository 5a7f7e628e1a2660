import { z } from 'zod';
import { createTextField, externalIdField, idField, labelField, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { createPageSchema, idInput, pageInput, platformPageInput, type RouteTable } from './route';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

const reviewSchema = z
  .object({
    id: idField,
    storeId: idField,
    sequence: z.int(),
    productId: idField,
    productNameAr: z.string(),
    productNameEn: z.string().nullable(),
    stars: z.int(),
    text: z.string(),
    buyerDisplay: z.string(),
    reply: z.string().nullable(),
    readBySeller: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Review' });
export type Review = z.output<typeof reviewSchema>;

const ratingSummarySchema = z.object({
  ratingAvg: z.number(),
  ratingCount: z.int(),
  histogram: z.array(z.object({ stars: z.int(), count: z.int() })),
});
export type RatingSummary = z.output<typeof ratingSummarySchema>;

const reviewFilterInput = z.object({ productId: idField.optional() });

export const reviewRoutes = {
  listReviews: {
    method: 'GET',
    path: '/reviews',
    access: 'store',
    summary: 'List reviews: unread first, then newest first',
    input: pageInput.extend({
      ...reviewFilterInput.shape,
      cursor: z
        .string()
        .regex(/^(unread|read)(\.\d{1,15}){2}$/)
        .optional(),
    }),
    output: createPageSchema(reviewSchema),
  },
  getRatingSummary: {
    method: 'GET',
    path: '/ratings',
    access: 'store',
    summary: 'Read the average and histogram of a product, or of the store',
    input: reviewFilterInput,
    output: ratingSummarySchema,
  },
  getReview: {
    method: 'GET',
    path: '/reviews/{id}',
    access: 'store',
    summary: 'Read a review',
    input: idInput,
    output: reviewSchema,
  },
  markReviewRead: {
    method: 'POST',
    path: '/reviews/{id}/read',
    access: 'store',
    summary: 'Mark a review as read',
    input: idInput,
    output: reviewSchema,
  },
  replyToReview: {
    method: 'POST',
    path: '/reviews/{id}/reply',
    access: 'store',
    summary: 'Post or edit the public reply',
    input: idInput.extend({ reply: createTextField(1, LIMITS.replyLength) }),
    output: reviewSchema,
  },
  listPlatformReviews: {
    method: 'GET',
    path: '/platform/reviews',
    access: 'platform',
    summary: 'List reviews, newest first',
    input: platformPageInput.extend({
      ...reviewFilterInput.shape,
      status: z.enum(['replied', 'unreplied']).optional(),
    }),
    output: createPageSchema(reviewSchema),
  },
  getPlatformReview: {
    method: 'GET',
    path: '/platform/reviews/{id}',
    access: 'platform',
    summary: 'Read a review with its reply',
    input: idInput,
    output: reviewSchema,
  },
  createReview: {
    method: 'POST',
    path: '/platform/reviews',
    access: 'platform',
    status: 201,
    summary: "Add a buyer's review",
    input: z.object({
      externalId: externalIdField,
      productId: idField,
      stars: z.int().min(1).max(STAR_VALUES.length),
      text: createTextField(0, LIMITS.messageLength).default(''),
      buyerDisplay: labelField,
    }),
    output: reviewSchema,
  },
} satisfies RouteTable;

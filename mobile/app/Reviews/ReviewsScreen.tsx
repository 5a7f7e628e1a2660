import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/screen/PagedList';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useProductsById } from '@/hooks/queries/products';
import { useCacheReview, useRatingSummary, useReviews } from '@/hooks/queries/reviews';
import { useFormatter } from '@/hooks/useFormatter';
import type { Review } from '@midmak/domain/contract/reviews';
import type { ScreenProps } from '../navigation/routes';
import { RatingCard } from './components/RatingCard';
import { ReviewCard } from './components/ReviewCard';
import { useStableOrder } from './useStableOrder';

/** The reviews of one product, or of the whole store. */
export function ReviewsScreen({ route, navigation }: ScreenProps<'Reviews'>): ReactNode {
  const { t } = useTranslation();
  const { getProductName } = useFormatter();
  const productId = route.params?.productId;
  const product = useProductsById(productId ? [productId] : []).data?.[0];
  const reviews = useReviews(productId);
  const summary = useRatingSummary(productId);
  const orderedReviews = useStableOrder(reviews.data);
  const cacheReview = useCacheReview();

  function openReview(review: Review): void {
    cacheReview(review);
    navigation.navigate('ReviewDetail', { reviewId: review.id });
  }

  return (
    <Screen title={t('reviews.title')} subtitle={product && getProductName(product)}>
      <PagedList
        resource={{
          ...reviews,
          data: orderedReviews,
          refresh: () => Promise.all([reviews.refresh(), summary.refresh()]),
        }}
        header={summary.data && summary.data.ratingCount > 0 && <RatingCard {...summary.data} />}
        renderItem={(review) => (
          <ReviewCard
            review={review}
            isProductHidden={Boolean(productId)}
            onPress={() => openReview(review)}
          />
        )}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('reviews.emptyTitle')}
            message={t('reviews.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

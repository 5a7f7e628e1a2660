import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/Card';
import { FormTextField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { PlaceholderScreen } from '@/components/screen/Screen';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useMarkRecordViewed } from '@/hooks/queries/notifications';
import { useReview, useReviewWrite } from '@/hooks/queries/reviews';
import { useCloseWithSuccess } from '@/hooks/useCloseWithSuccess';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { Review } from '@midmak/domain/contract/reviews';
import { routes } from '@midmak/domain/contract/routes';
import type { ScreenProps } from '../navigation/routes';
import { ReviewCard } from './components/ReviewCard';

const schema = routes.replyToReview.input.pick({ reply: true });

function ReplyForm({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const { id } = review;
  const replyToReview = useReviewWrite('replyToReview');
  const markReviewRead = useReviewWrite('markReviewRead');
  const form = useAppForm({
    draftKey: `reply:${id}`,
    schema,
    defaultValues: { reply: review.reply ?? '' },
    onSubmit: ({ reply }) => replyToReview({ id, reply }),
    onSuccess: useCloseWithSuccess(t('reviews.replied')),
  });

  const markOpened = useEffectEvent(() => {
    // Offline the review stays unread, and is marked the next time that she opens it.
    if (!review.readBySeller) markReviewRead({ id }).catch(() => undefined);
  });
  useEffect(() => markOpened(), []);

  return (
    <FormScreen
      title={t('reviews.detailTitle')}
      form={form}
      submitButton={{ label: t(review.reply ? 'reviews.updateReply' : 'reviews.postReply') }}
    >
      <ReviewCard review={{ ...review, reply: null }} />
      <SectionCard>
        <FormTextField
          multiline
          minLineCount={4}
          autoFocus={!review.reply}
          control={form.control}
          name="reply"
          label={t('reviews.reply')}
          hint={t('reviews.replyHint')}
          lengthLimit={LIMITS.replyLength}
        />
      </SectionCard>
    </FormScreen>
  );
}

export function ReviewDetailScreen({ route }: ScreenProps<'ReviewDetail'>): ReactNode {
  const { t } = useTranslation();
  const review = useReview(route.params.reviewId);
  useMarkRecordViewed(route.params.reviewId);
  if (!review.data) return <PlaceholderScreen title={t('reviews.detailTitle')} resource={review} />;
  return <ReplyForm review={review.data} />;
}

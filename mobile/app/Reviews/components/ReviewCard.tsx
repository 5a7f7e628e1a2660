import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, Panel } from '@/components/Card';
import { Icon, IconDisc } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { useFormatter } from '@/hooks/useFormatter';
import type { Review } from '@midmak/domain/contract/reviews';
import { Stars } from './Stars';

interface ReviewCardProps {
  review: Review;
  /** Makes the card a list row, which cuts long texts. */
  onPress?: () => void;
  isProductHidden?: boolean;
}

export function ReviewCard({ review, onPress, isProductHidden }: ReviewCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getProductName } = useFormatter();
  const lineLimit = onPress ? 3 : undefined;

  return (
    <Card onPress={onPress} testID="review">
      <Row gap={12}>
        <IconDisc name="person" tone="violet" />
        <Column grow>
          <AppText variant="label" direction="auto" numberOfLines={1}>
            {review.buyerDisplay}
          </AppText>
          <Row wrap>
            <Stars rating={review.stars} />
            <AppText variant="caption" color="secondary">
              {formatDate(review.createdAt)}
            </AppText>
          </Row>
        </Column>
        {!review.readBySeller && <Badge tone="amber" label={t('reviews.unread')} />}
      </Row>
      {!isProductHidden && (
        <AppText variant="captionStrong" color="secondary" direction="auto" numberOfLines={onPress && 1}>
          {getProductName({ nameAr: review.productNameAr, nameEn: review.productNameEn })}
        </AppText>
      )}
      {review.text ? (
        <AppText direction="auto" numberOfLines={lineLimit}>
          {review.text}
        </AppText>
      ) : null}
      {review.reply ? (
        <Panel gap={2}>
          <AppText variant="captionStrong" color="secondary">
            {t('reviews.storeReply')}
          </AppText>
          <AppText direction="auto" numberOfLines={lineLimit}>
            {review.reply}
          </AppText>
        </Panel>
      ) : null}
      {onPress && !review.reply && (
        <Row gap={4} justify="flex-end">
          <Icon name="arrow-undo-outline" size={16} />
          <AppText variant="label" color="accent">
            {t('reviews.addReply')}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

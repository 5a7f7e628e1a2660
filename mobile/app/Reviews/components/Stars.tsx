import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { STAR_VALUES } from '@midmak/domain/contract/reviews';

function getStarIcon(position: number, rating: number): IconName {
  if (rating >= position - 0.25) return 'star';
  return rating >= position - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={2} accessible role="img" aria-label={t('reviews.outOfFive', { rating })}>
      {STAR_VALUES.map((position) => (
        <Icon key={position} name={getStarIcon(position, rating)} size={16} color="gold" />
      ))}
    </Row>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { BarChart } from '@/components/BarChart';
import { SectionCard } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import type { RatingSummary } from '@midmak/domain/contract/reviews';
import { Stars } from './Stars';

export function RatingCard({ ratingAvg, ratingCount, histogram }: RatingSummary): ReactNode {
  const { t } = useTranslation();
  const description = histogram
    .map(({ stars, count }) => `${t('reviews.outOfFive', { rating: stars })}: ${count}`)
    .join(t('common.listSeparator'));
  return (
    <SectionCard>
      <Row>
        <Column align="center" gap={4}>
          <AppText variant="display" color="gold">
            {ratingAvg.toFixed(1)}
          </AppText>
          <Stars rating={ratingAvg} />
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
            {t('reviews.count', { count: ratingCount })}
          </AppText>
        </Column>
        <Column grow>
          <BarChart
            showsValues
            color="gold"
            height={140}
            description={description}
            bars={histogram.map(({ stars, count }) => ({ label: `${stars}★`, value: count }))}
          />
        </Column>
      </Row>
    </SectionCard>
  );
}

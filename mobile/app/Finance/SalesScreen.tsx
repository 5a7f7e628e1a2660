import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard } from '@/components/AmountCard';
import { AppText } from '@/components/AppText';
import { BarChart } from '@/components/BarChart';
import { Section } from '@/components/Card';
import { Divider } from '@/components/Layout';
import { Photo } from '@/components/media/Photo';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { Segments } from '@/components/Segments';
import { EmptyState } from '@/components/states/EmptyState';
import { Placeholder } from '@/components/states/Placeholder';
import { SummaryLine } from '@/components/SummaryLine';
import { usePhotoUri } from '@/hooks/queries/files';
import { useSalesReport } from '@/hooks/queries/finance';
import { useProduct } from '@/hooks/queries/products';
import { useFormatter } from '@/hooks/useFormatter';
import { formatNumber, formatSignedNumber, isolateLtr } from '@/services/format';
import {
  SALES_PERIODS,
  type SalesPeriod,
  type SalesReport,
  type SoldProduct,
} from '@midmak/domain/contract/sales';
import { getPercentChange } from '@midmak/domain/rules/sales';

/** Stock that lasts longer is not listed as running out. */
const MAX_DAYS_OF_STOCK = 90;

function Comparison({ current, previous }: SalesReport): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const change = getPercentChange(current.amount, previous.amount);
  return (
    <AmountCard
      isMain
      testID="sales-total"
      icon="stats-chart"
      tone="green"
      label={t('sales.total')}
      amount={current.amount}
    >
      <Divider />
      <SummaryLine label={t('sales.orderCount')} value={formatNumber(current.orderCount)} />
      <SummaryLine label={t('sales.previous')} value={formatMoney(previous.amount)} />
      {change !== null && (
        <SummaryLine
          label={t('sales.change')}
          value={isolateLtr(`${formatSignedNumber(change)}%`)}
          color={change < 0 ? 'red' : 'green'}
        />
      )}
      <AppText variant="caption" color="secondary">
        {t('sales.basis')}
      </AppText>
    </AmountCard>
  );
}

function SoldProductRow({ product, detail }: { product: SoldProduct; detail: string }): ReactNode {
  const { getProductName } = useFormatter();
  const { navigate } = useNavigation();
  const { productId } = product;
  const thumbnailUri = usePhotoUri(useProduct(productId).data?.photoIds[0], 'thumbnail');
  return (
    <MenuRow
      leading={<Photo uri={thumbnailUri} size={40} />}
      title={getProductName(product)}
      detail={detail}
      onPress={() => navigate('ProductStock', { productId })}
    />
  );
}

function Details({ daily, bestSellers, runningOut }: SalesReport): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatCalendarDate } = useFormatter();
  const scarceProducts = runningOut.filter(({ daysOfStock }) => daysOfStock <= MAX_DAYS_OF_STOCK);

  function describeStock({ availableQuantity, daysOfStock, unit }: SoldProduct): string {
    if (availableQuantity === 0) return t('products.status.out_of_stock');
    return `${formatQuantity(availableQuantity, unit)} · ${t('sales.daysOfStock', { count: daysOfStock })}`;
  }

  return (
    <>
      <Section icon="bar-chart" title={t('sales.daily')}>
        <BarChart
          description={t('sales.daily')}
          color="accent"
          height={200}
          bars={daily.map((day) => ({
            label: formatCalendarDate(day.date, 'D/M'),
            value: Number(day.amount),
          }))}
        />
      </Section>
      <Section icon="trophy" title={t('sales.bestSellers')} gap={0}>
        {bestSellers.map((product) => (
          <SoldProductRow
            key={product.productId}
            product={product}
            detail={`${formatMoney(product.amount)} · ${formatQuantity(product.soldQuantity, product.unit)}`}
          />
        ))}
      </Section>
      {scarceProducts.length > 0 && (
        <Section icon="hourglass" title={t('sales.runningOut')} gap={0}>
          {scarceProducts.map((product) => (
            <SoldProductRow key={product.productId} product={product} detail={describeStock(product)} />
          ))}
        </Section>
      )}
    </>
  );
}

export function SalesScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<SalesPeriod>('30');
  const resource = useSalesReport(period);
  const report = resource.data;
  const options = SALES_PERIODS.map((value) => ({ value, label: t('sales.days', { count: Number(value) }) }));

  return (
    <Screen
      title={t('sales.title')}
      toolbar={<Segments label={t('sales.period')} options={options} value={period} onChange={setPeriod} />}
    >
      <ScrollBody onRefresh={resource.refresh}>
        {report ? <Comparison {...report} /> : <Placeholder resource={resource} />}
        {report && report.current.orderCount > 0 && <Details {...report} />}
        {report?.current.orderCount === 0 && (
          <EmptyState
            icon="stats-chart-outline"
            title={t('sales.emptyTitle')}
            message={t('sales.emptyMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

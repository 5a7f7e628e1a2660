import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/Badge';
import { formatNumber } from '@/services/format';
import type { StockLine } from '@midmak/domain/contract/products';
import { isLineLow } from '@midmak/domain/rules/stockLines';

export function LineBadges({ line }: { line: StockLine }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {line.reserved > 0 && (
        <Badge tone="blue" label={t('stock.reserved', { number: formatNumber(line.reserved) })} />
      )}
      {isLineLow(line) && <Badge tone="amber" label={t('stock.low')} />}
    </>
  );
}

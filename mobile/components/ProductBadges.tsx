import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '@/constants/statusTones';
import type { LocalProduct } from '@/services/offline/edits';
import { getDisplayStatus } from '@midmak/domain/rules/products';
import { Badge } from './Badge';

export function ProductStatusBadge({ product }: { product: LocalProduct }): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(product);
  return <Badge label={t(`products.status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function SyncBadge({ state }: { state: LocalProduct['syncState'] }): ReactNode {
  const { t } = useTranslation();
  return state ? (
    <Badge label={t(`sync.state.${state}`)} tone={state === 'failed' ? 'red' : 'amber'} />
  ) : null;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/SessionContext';
import { useSelectedValue } from '@/context/useObservable';
import { formatNumber } from '@/services/format';
import { ProgressBar } from './ProgressBar';

/** Renders nothing once the phone has the whole catalogue. */
export function FirstSyncProgress({ loadedCount = 0 }: { loadedCount: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const totalCount = useSelectedValue(useSession().feed.state, (state) =>
    state && !state.syncedAt ? state.productCount : 0,
  );
  if (totalCount === 0) return null;
  return (
    <ProgressBar
      fraction={loadedCount / totalCount}
      label={t('sync.firstSync', { loaded: formatNumber(loadedCount), total: formatNumber(totalCount) })}
    />
  );
}

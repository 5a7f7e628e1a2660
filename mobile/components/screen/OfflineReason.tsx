import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/context/RuntimeContext';
import { AppText } from '../AppText';

/** Says why the button beside it is disabled. It renders nothing while online. */
export function OfflineReason(): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <AppText variant="caption" color="secondary" align="center">
      {t('common.needsConnection')}
    </AppText>
  );
}

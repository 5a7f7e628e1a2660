import { useTranslation } from 'react-i18next';
import { showSuccess, showToast } from '@/services/feedback';
import type { EditOutcome } from '@/services/offline/submitEdit';

/** Returns a function that says where an edit is saved. A conflict opens its own sheet. */
export function useEditFeedback(): (outcome: EditOutcome) => void {
  const { t } = useTranslation();
  return (outcome) => {
    if (outcome === 'parked') showToast({ tone: 'amber', title: t('sync.parked') });
    else if (outcome !== 'conflict')
      showSuccess(t(outcome === 'synced' ? 'common.saved' : 'sync.savedLocally'));
  };
}

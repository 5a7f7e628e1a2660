import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { OfflineReason } from '@/components/screen/OfflineReason';
import { useIsOnline } from '@/context/RuntimeContext';

export function RequestWithdrawalButton(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <Button
        icon="cash-outline"
        label={t('withdrawals.request')}
        disabled={!isOnline}
        onPress={() => navigate('RequestWithdrawal')}
      />
      <OfflineReason />
    </>
  );
}

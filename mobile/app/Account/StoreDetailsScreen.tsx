import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { useStore } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useStoreWrite } from '@/hooks/queries/account';
import { useCloseWithSuccess } from '@/hooks/useCloseWithSuccess';
import { storeInput } from '@midmak/domain/contract/stores';
import { planStoreSave } from '@midmak/domain/rules/stores';
import { StoreFields } from './components/StoreFields';

export function StoreDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const { name, crNumber, city, currency } = useStore();
  const updateStore = useStoreWrite('updateStore');
  const form = useAppForm({
    draftKey: 'store',
    schema: storeInput,
    defaultValues: { name, crNumber, city, currency },
    onSubmit: (input) => updateStore(planStoreSave(currency, input)),
    onSuccess: useCloseWithSuccess(t('common.saved')),
  });

  return (
    <FormScreen title={t('more.store')} form={form}>
      <StoreFields form={form} isCurrencyFixed />
    </FormScreen>
  );
}

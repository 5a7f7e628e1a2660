import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { useStore } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useWarehouseWrite } from '@/hooks/queries/warehouses';
import { useCloseWithSuccess } from '@/hooks/useCloseWithSuccess';
import { warehouseInput } from '@midmak/domain/contract/warehouses';
import { WarehouseFields } from './components/WarehouseFields';

export function NewWarehouseScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    draftKey: 'newWarehouse',
    schema: warehouseInput,
    defaultValues: { name: '', city: useStore().city, addressText: '', active: true },
    onSubmit: useWarehouseWrite('createWarehouse'),
    onSuccess: useCloseWithSuccess(t('warehouses.added')),
  });

  return (
    <FormScreen title={t('warehouses.newTitle')} form={form}>
      <WarehouseFields autoFocus form={form} />
    </FormScreen>
  );
}

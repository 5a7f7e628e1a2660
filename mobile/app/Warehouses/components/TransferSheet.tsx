import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormNumberField, FormPicker } from '@/components/form/FormFields';
import { getSubmitKeyProps } from '@/components/form/returnKey';
import { Sheet } from '@/components/overlays/Sheet';
import { OfflineReason } from '@/components/screen/OfflineReason';
import { useIsOnline } from '@/context/RuntimeContext';
import { typedQuantity } from '@/hooks/form/typedFields';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useTransferStock } from '@/hooks/queries/stock';
import { useFormatter } from '@/hooks/useFormatter';
import { showSuccess } from '@/services/feedback';
import { isolateText } from '@/services/format';
import type { ProductState } from '@midmak/domain/contract/products';
import { routes } from '@midmak/domain/contract/routes';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { getOrCreateStockLine, getUnreservedQuantity } from '@midmak/domain/rules/stockLines';

const { shape } = routes.transferStock.input;
const schema = z.object({ quantity: typedQuantity.pipe(shape.quantity), toWarehouseId: shape.toWarehouseId });

interface TransferSheetProps {
  product: ProductState;
  warehouse: Warehouse;
  warehouses: Warehouse[];
  onClose: () => void;
}

export function TransferSheet({ product, warehouse, warehouses, onClose }: TransferSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const isOnline = useIsOnline();
  const transferStock = useTransferStock();
  const destinations = warehouses.filter(({ id }) => id !== warehouse.id);
  const unreserved = getUnreservedQuantity(getOrCreateStockLine(product, warehouse.id, warehouses));
  const { control, submit, isPending } = useAppForm({
    draftKey: `transfer:${product.id}:${warehouse.id}`,
    schema,
    defaultValues: { quantity: '', toWarehouseId: destinations[0]?.id ?? '' },
    onSubmit: (values) => transferStock({ productId: product.id, fromWarehouseId: warehouse.id, ...values }),
    onSuccess() {
      showSuccess(t('stock.transferred'));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('stock.transferTitle')}
      subtitle={t('stock.transferFrom', { name: isolateText(warehouse.name) })}
      onClose={onClose}
      footer={
        <>
          <OfflineReason />
          <Button label={t('stock.transfer')} onPress={submit} isPending={isPending} disabled={!isOnline} />
        </>
      }
    >
      <FormPicker
        control={control}
        name="toWarehouseId"
        label={t('stock.transferTo')}
        options={destinations.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormNumberField
        autoFocus
        kind="quantity"
        control={control}
        name="quantity"
        label={t('productFields.quantity')}
        suffix={t(`unitAfterMany.${product.unit}`)}
        hint={t('stock.availableQuantity', { quantity: formatQuantity(unreserved, product.unit) })}
        {...(isOnline && getSubmitKeyProps(submit))}
      />
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Panel, Section } from '@/components/Card';
import { FormNumberField } from '@/components/form/FormFields';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { formatNumber } from '@/services/format';
import type { ProductState, StockLine } from '@midmak/domain/contract/products';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import { parseQuantity } from '@midmak/domain/rules/numbers';
import { findStockLine } from '@midmak/domain/rules/stockLines';
import { getLineValues, type ProductForm } from './productForm';

const UNLINKED_VALUES = getLineValues(undefined);

interface LineFieldsProps {
  form: ProductForm;
  warehouse: Warehouse;
  line: StockLine | undefined;
}

function LineFields({ form, warehouse, line }: LineFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const path = `stockLines.${warehouse.id}` as const;
  const isLinked = useWatch({ control, name: `${path}.isLinked` });

  function unlinkWarehouse(): void {
    const quantity = parseQuantity(form.getValues(`${path}.quantity`));
    if (quantity.ok && quantity.value === 0 && !line?.reserved) {
      form.setValue(path, UNLINKED_VALUES);
      form.clearErrors(path);
    } else {
      form.showFieldErrors([{ path: `${path}.quantity`, code: 'stock_line_not_empty' }]);
    }
  }

  return (
    <Panel>
      <Row wrap>
        <AppText grow variant="subtitle" direction="auto">
          {warehouse.name}
        </AppText>
        {!warehouse.active && <Badge tone="grey" label={t('warehouses.inactive')} />}
        {line && line.reserved > 0 && (
          <Badge tone="blue" label={t('stock.reserved', { number: formatNumber(line.reserved) })} />
        )}
        {isLinked && (
          <IconButton
            variant="muted"
            icon="close-circle-outline"
            label={t('products.unlink', { name: warehouse.name })}
            onPress={unlinkWarehouse}
          />
        )}
      </Row>
      <Row gap={12} align="flex-start">
        {(['quantity', 'lowStockThreshold'] as const).map((name) => (
          <FormNumberField
            key={name}
            grow
            kind="quantity"
            control={control}
            name={`${path}.${name}`}
            dependentName="stockLines"
            defaultValue={UNLINKED_VALUES[name]}
            label={t(`productFields.${name}`)}
            aria-label={`${t(`productFields.${name}`)}: ${warehouse.name}`}
            placeholder={isLinked ? undefined : t('products.notLinked')}
          />
        ))}
      </Row>
    </Panel>
  );
}

interface StockSectionProps {
  form: ProductForm;
  warehouses: Warehouse[];
  product: ProductState | null;
}

export function StockSection({ form, warehouses, product }: StockSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section icon="layers" title={t('stock.title')} gap={12}>
      <AppText variant="caption" color="secondary">
        {t(warehouses.length > 0 ? 'products.stockHint' : 'products.noWarehouseHint')}
      </AppText>
      {warehouses.map((warehouse) => (
        <LineFields
          key={warehouse.id}
          form={form}
          warehouse={warehouse}
          line={product ? findStockLine(product, warehouse.id) : undefined}
        />
      ))}
      {warehouses.length === 0 && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('warehouses.add')}
          onPress={() => navigation.navigate('NewWarehouse')}
        />
      )}
    </Section>
  );
}

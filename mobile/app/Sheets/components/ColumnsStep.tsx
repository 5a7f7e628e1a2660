import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section, SectionCard } from '@/components/Card';
import { PickerField } from '@/components/form/PickerField';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import type { Option } from '@/components/Segments';
import { SwitchRow } from '@/components/SwitchRow';
import { useWarehouses } from '@/hooks/queries/warehouses';
import { isolateText } from '@/services/format';
import { IMPORT_FIELDS, type ImportOptions } from '@midmak/domain/contract/imports';
import { CATEGORIES, UNITS } from '@midmak/domain/contract/products';
import { splitIntoChunks } from '@midmak/domain/rules/collections';
import type { ImportFlow, ParsedSheet } from '../useImportFlow';
import { OptionalPicker } from './OptionalPicker';

function AddWarehouse(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <AppText color="secondary">{t('products.noWarehouseHint')}</AppText>
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('warehouses.add')}
        onPress={() => navigate('NewWarehouse')}
      />
    </>
  );
}

function listAsOptions(names: string[]): Option<string>[] {
  return names.map((name) => ({ value: name, label: name }));
}

export function ColumnsStep({ sheet, flow }: { sheet: ParsedSheet; flow: ImportFlow }): ReactNode {
  const { t } = useTranslation();
  const warehouses = useWarehouses().data ?? [];
  const { preview, options } = sheet;
  const columns = { ...preview.columns, ...options.columns };
  const warehouseColumns = { ...preview.warehouseColumns, ...options.warehouseColumns };
  const missingFields = preview.missingFields.filter(
    (field) => !columns[field] && !(field === 'unit' && options.defaultUnit),
  );
  const headingChoices = { noneLabel: t('sheets.noColumn'), options: listAsOptions(preview.headings) };

  function changeOptions(changes: ImportOptions): void {
    flow.setState({
      step: 'columns',
      sheet: { ...sheet, options: { ...options, ...changes }, isStale: true },
    });
  }

  return (
    <>
      {preview.sheetNames.length > 1 && (
        <SectionCard>
          <PickerField
            label={t('sheets.sheet')}
            options={listAsOptions(preview.sheetNames)}
            value={preview.sheetName ?? ''}
            onChange={(sheetName) =>
              flow.readFile.run(
                sheet.document,
                { ...options, sheetName, columns: undefined, warehouseColumns: undefined },
                'columns',
              )
            }
          />
        </SectionCard>
      )}
      {missingFields.length > 0 && (
        <Notice
          tone="amber"
          message={t('sheets.missingColumns', {
            fields: missingFields.map((field) => t(`productFields.${field}`)).join(t('common.listSeparator')),
          })}
        />
      )}
      <Section icon="options" title={t('sheets.defaults')} gap={12}>
        {warehouses.length > 0 ? (
          <OptionalPicker
            label={t('warehouses.warehouse')}
            hint={t('sheets.warehouseHint')}
            noneLabel={t('common.noValue')}
            options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
            value={options.warehouseId}
            onChange={(warehouseId) => changeOptions({ warehouseId })}
          />
        ) : (
          <AddWarehouse />
        )}
        <Row gap={12} align="flex-end">
          <OptionalPicker
            grow
            label={t('sheets.defaultUnit')}
            noneLabel={t('common.noValue')}
            options={UNITS.map((value) => ({ value, label: t(`unit.${value}`) }))}
            value={options.defaultUnit}
            onChange={(defaultUnit) => changeOptions({ defaultUnit })}
          />
          <PickerField
            grow
            label={t('sheets.defaultCategory')}
            options={CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
            value={options.defaultCategory ?? 'other'}
            onChange={(defaultCategory) => changeOptions({ defaultCategory })}
          />
        </Row>
        <AppText variant="caption" color="secondary">
          {t('sheets.defaultsHint')}
        </AppText>
      </Section>
      <Section icon="grid" title={t('sheets.matchColumns')}>
        <AppText variant="caption" color="secondary">
          {t('sheets.headingRow', { row: preview.headingRow })}
        </AppText>
        {splitIntoChunks(IMPORT_FIELDS, 2).map((fields) => (
          <Row key={fields[0]} gap={12} align="flex-end">
            {fields.map((field) => (
              <OptionalPicker
                key={field}
                grow
                {...headingChoices}
                label={t(`productFields.${field}`)}
                value={columns[field]}
                onChange={(heading) => changeOptions({ columns: { ...columns, [field]: heading ?? null } })}
              />
            ))}
          </Row>
        ))}
      </Section>
      {warehouses.length > 0 && (
        <Section icon="layers" title={t('stock.title')}>
          {warehouses.map(({ id, name }) => (
            <OptionalPicker
              key={id}
              {...headingChoices}
              label={t('sheets.warehouseColumn', { name: isolateText(name) })}
              value={warehouseColumns[id]}
              onChange={(heading) =>
                changeOptions({ warehouseColumns: { ...warehouseColumns, [id]: heading ?? null } })
              }
            />
          ))}
          <SwitchRow
            title={t('sheets.setStock')}
            detail={t('sheets.setStockHint')}
            value={options.setStock ?? false}
            onChange={(setStock) => changeOptions({ setStock })}
          />
        </Section>
      )}
    </>
  );
}

import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ChipRow';
import { Column } from '@/components/Layout';
import { OptionSheet } from '@/components/overlays/OptionSheet';
import type { Option } from '@/components/Segments';
import { useWarehouses } from '@/hooks/queries/warehouses';
import { CATEGORIES, DISPLAY_STATUSES } from '@midmak/domain/contract/products';
import type { TabParams } from '../../navigation/routes';

type Filters = NonNullable<TabParams['Products']>;

interface MenuChipProps<Value> {
  title: string;
  allLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

function MenuChip<Value>({ title, allLabel, options, value, onSelect }: MenuChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: undefined, label: allLabel }, ...options]}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export const ProductFilters = memo(function ProductFilters({
  filters = {},
  onChange,
}: {
  filters: Filters | undefined;
  onChange: (changes: Filters) => void;
}): ReactNode {
  const { t } = useTranslation();
  const warehouses = useWarehouses().data ?? [];
  const renderViewChip = (view: Filters['view'], label: string): ReactNode => (
    <Chip key={label} label={label} isSelected={filters.view === view} onPress={() => onChange({ view })} />
  );

  return (
    <Column>
      <ChipRow>
        {renderViewChip(undefined, t('common.all'))}
        {DISPLAY_STATUSES.map((status) => renderViewChip(status, t(`products.status.${status}`)))}
      </ChipRow>
      <ChipRow>
        {renderViewChip('low_stock', t('products.lowStock'))}
        <MenuChip
          title={t('warehouses.warehouse')}
          allLabel={t('products.allWarehouses')}
          options={warehouses.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.warehouseId}
          onSelect={(warehouseId) => onChange({ warehouseId })}
        />
        <MenuChip
          title={t('productFields.category')}
          allLabel={t('products.allCategories')}
          options={CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
          value={filters.category}
          onSelect={(category) => onChange({ category })}
        />
      </ChipRow>
    </Column>
  );
});

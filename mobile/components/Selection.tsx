import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/services/format';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

interface SelectionSummaryProps {
  count: number;
  isAllSelected: boolean;
  onToggleAll: () => void;
  /** An action on the selection is running. */
  isPending?: boolean;
}

export function SelectionSummary({
  count,
  isAllSelected,
  onToggleAll,
  isPending,
}: SelectionSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <AppText grow variant="label" aria-live="polite">
        {t('common.selectedCount', { number: formatNumber(count) })}
      </AppText>
      <Button
        compact
        variant="text"
        label={t(isAllSelected ? 'common.selectNone' : 'common.selectAll')}
        isPending={isPending}
        onPress={onToggleAll}
      />
    </Row>
  );
}

/** Renders nothing outside selection mode, where `isSelected` is undefined. */
export function SelectionMark({ isSelected }: { isSelected: boolean | undefined }): ReactNode {
  if (isSelected === undefined) return null;
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'accent' : 'secondary'}
    />
  );
}

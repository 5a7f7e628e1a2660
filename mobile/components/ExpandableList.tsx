import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/services/format';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Layout';

const INITIAL_COUNT = 10;
const STEP_COUNT = 50;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  /** Where `items` is only the start of a longer list. */
  totalCount?: number;
  renderItem: (item: Item) => ReactNode;
}

/** A long list inside other scrolling content, which renders more rows on request. */
export function ExpandableList<Item>({
  items,
  totalCount = items.length,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_COUNT);
  const shownItems = items.slice(0, shownCount);
  const remainingCount = totalCount - shownItems.length;
  if (items.length === 0) return null;

  return (
    <Column gap={8}>
      {shownItems.map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {remainingCount > 0 && (
        <AppText variant="caption" color="secondary" align="center">
          {t('common.andMore', { number: formatNumber(remainingCount) })}
        </AppText>
      )}
      {shownCount < items.length && (
        <Button
          compact
          variant="text"
          label={t('common.loadMore')}
          onPress={() => setShownCount(shownCount + STEP_COUNT)}
        />
      )}
    </Column>
  );
}

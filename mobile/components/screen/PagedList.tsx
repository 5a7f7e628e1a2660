import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/theme';
import type { PagedResource, Resource } from '@/hooks/queries/resource';
import { useFocusedInputScroll } from '@/hooks/useKeyboard';
import { Button } from '../Button';
import { SCROLL_TAB_INDEX } from '../keyboardScrolling';
import { Placeholder } from '../states/Placeholder';
import { Spinner } from '../states/Spinner';
import { PullToRefresh } from './Refresh';

/** FlashList's default on a phone. In a browser it would render twice as far. */
const DRAW_DISTANCE = 250;

type ListResource<Item> = Resource<Item[]> & Partial<PagedResource<Item>>;

interface PagedListProps<Item> {
  resource: ListResource<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactElement;
  header?: ReactNode;
  hasThumbnails?: boolean;
  /** Leaves room at the end for a floating button. */
  hasFab?: boolean;
  /** The list returns to its top when this changes, as it should for a new filter. */
  scrollResetKey?: string;
}

function ListFooter({ resource }: { resource: ListResource<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!resource.hasMore || !resource.loadMore) return null;
  if (resource.error)
    return (
      <Button
        compact
        variant="text"
        icon="refresh"
        label={t('common.loadMore')}
        onPress={resource.loadMore}
      />
    );
  // The footer is mounted off the screen too, where a spinner would animate for as long as the list exists.
  return <View style={styles.footer}>{resource.isLoadingMore && <Spinner />}</View>;
}

/** A list that pages and pulls to refresh, with its skeleton, empty and error states. */
export function PagedList<Item extends { id: string }>({
  resource,
  renderItem,
  empty,
  header,
  hasThumbnails,
  hasFab,
  scrollResetKey,
}: PagedListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useFocusedInputScroll(() => list.current?.getNativeScrollRef());
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      tabIndex={SCROLL_TAB_INDEX}
      ref={list}
      data={resource.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        resource.data ? empty : <Placeholder resource={resource} hasThumbnail={hasThumbnails} />
      }
      ListFooterComponent={<ListFooter resource={resource} />}
      refreshControl={<PullToRefresh onRefresh={resource.refresh} />}
      drawDistance={DRAW_DISTANCE}
      onEndReached={resource.loadMore}
      onEndReachedThreshold={1.5}
      // Otherwise a new first row would be added above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={hasFab ? styles.contentWithFab : styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  contentWithFab: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 88 },
  header: { gap: 12, paddingBottom: 8 },
  row: { paddingBottom: 8 },
  footer: { height: 56, justifyContent: 'center' },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SECTION_GAP } from '@/constants/theme';
import { PullToRefresh } from './Refresh';

interface ScrollBodyProps {
  gap?: number;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollBody({
  gap = SECTION_GAP,
  onRefresh,
  children,
}: PropsWithChildren<ScrollBodyProps>): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingBottom: SECTION_GAP } });

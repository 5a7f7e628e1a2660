import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SECTION_GAP } from '@/constants/theme';
import { useFocusedInputScroll } from '@/hooks/useKeyboard';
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
  const scrollView = useRef<ScrollView>(null);
  useFocusedInputScroll(() => scrollView.current);
  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, paddingBottom: SECTION_GAP } });

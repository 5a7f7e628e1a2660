import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, SECTION_GAP } from '@/constants/theme';
import { scrollToFocusedInput, useFocusedInputScroll } from '@/hooks/useKeyboard';
import { SCROLL_TAB_INDEX } from '../keyboardScrolling';
import { PullToRefresh } from './Refresh';

interface ScrollBodyProps {
  gap?: number;
  onRefresh?: () => Promise<unknown>;
  /** The content ignores touches meanwhile. Afterwards a focused invalid input and its error scroll into view. */
  isSubmitting?: boolean;
}

export function ScrollBody({
  gap = SECTION_GAP,
  onRefresh,
  isSubmitting,
  children,
}: PropsWithChildren<ScrollBodyProps>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  useFocusedInputScroll(() => scrollView.current);
  useEffect(() => {
    if (isSubmitting === false && scrollView.current) scrollToFocusedInput(scrollView.current);
  }, [isSubmitting]);
  return (
    <ScrollView
      tabIndex={SCROLL_TAB_INDEX}
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }, isSubmitting && styles.locked]}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingBottom: SECTION_GAP },
  locked: { pointerEvents: 'none' },
});

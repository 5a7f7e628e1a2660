import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { GUTTER, RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useBottomInset, useFocusedInputScroll } from '@/hooks/useKeyboard';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SCROLL_TAB_INDEX } from '../keyboardScrolling';
import { Column, Row } from '../Layout';
import { useSheetRegistration } from './OverlayBackground';
import { SlideIn } from './SlideIn';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  footer?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const paddingBottom = useBottomInset() + GUTTER;
  const scrollView = useRef<ScrollView>(null);
  useFocusedInputScroll(() => scrollView.current);
  useSheetRegistration();

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.container}
      >
        <SlideIn
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, { backgroundColor: colors.card, paddingBottom }]}
        >
          <Row style={styles.heading}>
            <Column grow>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" color="secondary" direction="auto" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <IconButton variant="muted" icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={SCROLL_TAB_INDEX}
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SlideIn>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { maxHeight: '94%', justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  heading: { paddingStart: GUTTER, paddingEnd: 8, paddingVertical: 12 },
  content: { gap: 12, paddingBottom: 2, paddingHorizontal: GUTTER },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: GUTTER },
});

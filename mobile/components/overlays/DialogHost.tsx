import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useObservable } from '@/context/useObservable';
import { openDialog } from '@/services/feedback';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Layout';

/** Renders the dialog that `showDialog` opened. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const dialog = useObservable(openDialog);
  if (!dialog) return null;

  const cancelDialog = (): void => dialog.close(null);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={cancelDialog}
        overlayAccessibilityLabel={t('common.dismiss')}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <ScrollView
          role="alertdialog"
          aria-modal
          aria-label={dialog.title}
          contentContainerStyle={styles.content}
        >
          <Column gap={8}>
            <AppText variant="title" role="heading">
              {dialog.title}
            </AppText>
            {dialog.message ? <AppText color="secondary">{dialog.message}</AppText> : null}
          </Column>
          <Column gap={8}>
            {dialog.choices.map(({ id, label, variant }) => (
              <Button key={id} compact label={label} variant={variant} onPress={() => dialog.close(id)} />
            ))}
            <Button
              compact
              variant="text"
              label={dialog.cancelLabel ?? t('common.cancel')}
              onPress={cancelDialog}
            />
          </Column>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 400, maxHeight: '90%', borderRadius: RADIUS.sheet },
  content: { gap: 20, padding: 20, paddingBottom: 12 },
});

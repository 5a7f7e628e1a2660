import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { FLOATING_SHADOW, GUTTER, RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import type { ToastContent } from '@/services/feedback';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column, Row } from '../Layout';

/** Below the header, so that the back arrow stays within reach. */
const TOP_OFFSET = 76;

function ToastCard({ tone, title, message, action }: ToastContent): ReactNode {
  const { isDark, colors } = useAppearance();

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row
      role="alert"
      aria-live="assertive"
      gap={12}
      style={[
        styles.toast,
        !action && styles.passive,
        { backgroundColor: isDark ? colors.panel : colors.card, borderColor: colors[tone] },
      ]}
    >
      <View style={[styles.edge, { backgroundColor: colors[tone] }]} />
      <Column grow style={styles.text}>
        <AppText variant="label">{title}</AppText>
        {message ? (
          <AppText variant="caption" color="secondary" direction="auto" numberOfLines={2}>
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button compact variant="text" label={action.label} onPress={runAction} />}
    </Row>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still find it.
const CONFIG: ToastConfig = {
  app: ({ props, isVisible }) => (isVisible ? <ToastCard {...(props as ToastContent)} /> : null),
};

export function ToastHost(): ReactNode {
  return <Toast config={CONFIG} type="app" topOffset={useSafeAreaInsets().top + TOP_OFFSET} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: GUTTER,
    paddingEnd: 4,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    boxShadow: FLOATING_SHADOW,
  },
  passive: { pointerEvents: 'none' },
  edge: { width: 4, alignSelf: 'stretch' },
  text: { paddingVertical: 12 },
});

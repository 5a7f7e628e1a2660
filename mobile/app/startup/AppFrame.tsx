import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DefaultTheme, PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DirectionView } from '@/components/DirectionView';
import type { IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { DialogHost } from '@/components/overlays/DialogHost';
import { useHasOverlay } from '@/components/overlays/OverlayBackground';
import { ToastHost } from '@/components/overlays/ToastHost';
import { MAX_CONTENT_WIDTH, type Theme } from '@/constants/theme';
import { AppearanceProvider, useAppearance } from '@/context/AppearanceContext';
import { LocaleProvider, useLocale } from '@/context/LocaleContext';
import type { Preferences } from '@/services/database/keyValues';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => <Ionicons name={name as IconName} color={color} size={size} aria-hidden />,
};

/** Paper's Babel plugin has no mapping for its other themes: importing one would bundle all of Paper. */
function createPaperTheme({ isDark, colors }: Theme): typeof DefaultTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      backdrop: colors.backdrop,
    },
  };
}

/** An overlay's own backdrop ends at the column. On a wide screen, this continues it over the margins. */
function MarginBackdrop(): ReactNode {
  const { colors } = useAppearance();
  return useHasOverlay() && <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]} />;
}

/** One centred column that ends above the keyboard. Screens, sheets, dialogs and toasts all lie inside it. */
function AppColumn({ children }: PropsWithChildren): ReactNode {
  const theme = useAppearance();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <DirectionView
      direction={useLocale().direction}
      style={[styles.page, { backgroundColor: theme.colors.page }]}
    >
      <MarginBackdrop />
      {/* Android draws edge to edge, so its window does not shrink for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Column grow role="main" style={styles.clip}>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            {children}
            <DialogHost />
          </PaperProvider>
          <ToastHost />
        </Column>
      </KeyboardAvoidingView>
    </DirectionView>
  );
}

export function AppFrame({ language, appearance, children }: PropsWithChildren<Preferences>): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LocaleProvider language={language}>
          <AppearanceProvider appearance={appearance}>
            <AppColumn>{children}</AppColumn>
          </AppearanceProvider>
        </LocaleProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  clip: { overflow: 'hidden' },
});

import { DarkTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { OverlayBackground } from '@/components/overlays/OverlayBackground';
import type { Theme } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useLocale } from '@/context/LocaleContext';
import { useRuntime } from '@/context/RuntimeContext';
import { useAccount, useOptionalSession } from '@/context/SessionContext';
import { DeleteAccountScreen } from '../Account/DeleteAccountScreen';
import { StoreSetupScreen } from '../Account/StoreSetupScreen';
import { RequestLinkScreen } from '../Auth/RequestLinkScreen';
import { SetPasswordScreen } from '../Auth/SetPasswordScreen';
import { SignInScreen } from '../Auth/SignInScreen';
import { ConflictHost } from '../Sync/ConflictHost';
import { BackgroundTasks } from './BackgroundTasks';
import { createLinking } from './linking';
import type { StackParams } from './routes';
import { Stack, STORE_SCREENS } from './storeScreens';

/** Without `flex: 1`, a card grows with its content in a browser, and nothing inside it scrolls. */
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

interface AppStackProps {
  initialRouteName: keyof StackParams;
  /** Mounted beside the screens, with access to navigation. */
  overlay?: ReactNode;
}

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { accent, page, card, text, hairline, red } = colors;
  return {
    ...DarkTheme,
    dark: isDark,
    colors: { primary: accent, background: page, card, text, border: hairline, notification: red },
  };
}

function AppStack({ initialRouteName, overlay, children }: PropsWithChildren<AppStackProps>): ReactNode {
  const { t } = useTranslation();
  const appearance = useAppearance();
  const theme = useMemo(() => createNavigationTheme(appearance), [appearance]);
  const { anonymousDrafts } = useRuntime();
  const linking = useMemo(
    () => createLinking(initialRouteName, anonymousDrafts),
    [initialRouteName, anonymousDrafts],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      direction={useLocale().direction}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {/* Sheets render in this host, so that they have the session and navigation. */}
      <Portal.Host>
        <OverlayBackground>
          <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
            {children}
            <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
          </Stack.Navigator>
        </OverlayBackground>
        {overlay}
      </Portal.Host>
    </NavigationContainer>
  );
}

function SignedInStack(): ReactNode {
  if (!useAccount().store) {
    return (
      <AppStack key="setup" initialRouteName="StoreSetup">
        <Stack.Screen name="StoreSetup" component={StoreSetupScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </AppStack>
    );
  }
  return (
    <AppStack
      key="store"
      initialRouteName="Tabs"
      overlay={
        <>
          <BackgroundTasks />
          <ConflictHost />
        </>
      }
    >
      {STORE_SCREENS}
    </AppStack>
  );
}

export function RootNavigator(): ReactNode {
  if (useOptionalSession()) return <SignedInStack />;
  return (
    <AppStack initialRouteName="SignIn">
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={RequestLinkScreen} />
      <Stack.Screen name="ForgotPassword" component={RequestLinkScreen} />
    </AppStack>
  );
}

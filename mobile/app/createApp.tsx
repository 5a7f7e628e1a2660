import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { FONT_ASSETS } from '@/constants/fonts';
import { RuntimeProvider } from '@/context/RuntimeContext';
import { SessionProvider } from '@/context/SessionContext';
import { useObservable } from '@/context/useObservable';
import { monitorConnectivity } from '@/services/api/connectivity';
import type { AppServices } from '@/services/appServices';
import { applyLayoutDirection } from '@/services/device/layoutDirection';
import { closeDialog } from '@/services/feedback';
import type { Runtime } from '@/services/runtime';
import { RootNavigator } from './navigation/RootNavigator';
import { AppFrame } from './startup/AppFrame';
import { StartupProblem } from './startup/StartupProblem';
import { useStartup } from './startup/useStartup';

function RunningApp({ runtime }: { runtime: Runtime }): ReactNode {
  const preferences = useObservable(runtime.preferences);
  useEffect(() => monitorConnectivity(runtime), [runtime]);
  // A question to one user must not stay open for the next.
  useEffect(() => runtime.auth.session.subscribe(closeDialog), [runtime]);
  useEffect(() => {
    void applyLayoutDirection(preferences.language, runtime.database);
  }, [preferences.language, runtime]);

  return (
    <RuntimeProvider value={runtime}>
      <AppFrame {...preferences}>
        <SessionProvider>
          <RootNavigator />
        </SessionProvider>
      </AppFrame>
    </RuntimeProvider>
  );
}

/** Each entry point calls this with its own services. */
export function createApp(services: AppServices): ComponentType {
  void SplashScreen.preventAutoHideAsync();

  return function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const { startup, restart } = useStartup(services);
    const isReady = (areFontsLoaded || fontError !== null) && startup !== null;

    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return startup.status === 'running' ? (
      <RunningApp runtime={startup.runtime} />
    ) : (
      <StartupProblem status={startup.status} onRetry={restart} />
    );
  };
}

import { getInitialURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import type { AppServices } from '@/services/appServices';
import { startRuntime, type Runtime } from '@/services/runtime';
import { SET_PASSWORD_PATH } from '../navigation/routes';

export type StartupFailure = 'open_elsewhere' | 'failed';
type Startup = { status: 'running'; runtime: Runtime } | { status: StartupFailure };

async function startApp(services: AppServices, isTakeOverRequested: boolean): Promise<Startup> {
  try {
    // A mailed link opens a new browser tab, and must work there.
    const isMailedLink = (await getInitialURL())?.includes(SET_PASSWORD_PATH) ?? false;
    const driver = await services.openDatabase({ takeOver: isTakeOverRequested || isMailedLink });
    return driver
      ? { status: 'running', runtime: await startRuntime(services, driver) }
      : { status: 'open_elsewhere' };
  } catch (error) {
    console.error('The app failed to start', error);
    return { status: 'failed' };
  }
}

/** `startup` is null until the local database is open or has failed to open. */
export function useStartup(services: AppServices): { startup: Startup | null; restart: () => Promise<void> } {
  const [startup, setStartup] = useState<Startup | null>(null);
  useEffect(() => {
    void startApp(services, false).then(setStartup);
  }, [services]);
  return { startup, restart: () => startApp(services, true).then(setStartup) };
}

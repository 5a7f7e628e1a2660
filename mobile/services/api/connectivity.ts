import NetInfo from '@react-native-community/netinfo';
import { getBackoffDelayMs } from '../backoff';
import type { Runtime } from '../runtime';
import { probeApi } from './httpClient';

const MAX_PROBE_INTERVAL_MS = 5000;

/**
 * Online means that the API answers. The system's network state is only a reason to check, since Wi-Fi
 * may have no route to the server. Returns the function that stops monitoring.
 */
export function monitorConnectivity({ http, isOnline, services }: Runtime): () => void {
  let probeCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleProbe(): void {
    clearTimeout(probeTimer);
    probeCount = isOnline.getValue() ? 0 : probeCount + 1;
    if (isStopped || probeCount === 0) return;
    const delayMs = Math.min(getBackoffDelayMs(probeCount), MAX_PROBE_INTERVAL_MS);
    probeTimer = setTimeout(() => probeApi(http).then(scheduleProbe), delayMs);
  }

  // By default NetInfo would probe a third party's address.
  NetInfo.configure({ reachabilityUrl: `${services.apiUrl}/health`, reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(() => void probeApi(http));
  const unsubscribeOnline = isOnline.subscribe(scheduleProbe);
  scheduleProbe();

  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribeNetInfo();
    unsubscribeOnline();
  };
}

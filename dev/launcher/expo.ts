import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { LOOPBACK_ADDRESS } from '../server/listen';
import type { Network } from './network';

const PROJECT_DIRECTORY = new URL('..', import.meta.url);
const POLL_INTERVAL_MS = 200;
const STOP_TIMEOUT_MS = 3000;

interface ExpoProcess {
  /** Resolves once Metro answers. */
  ready: Promise<void>;
  /** Resolves with the exit code, which is 0 if a signal ended the process. */
  exited: Promise<number>;
  stop(): Promise<void>;
}

async function waitForMetro(port: number): Promise<void> {
  const statusUrl = `http://${LOOPBACK_ADDRESS}:${port}/status`;
  while (!(await fetch(statusUrl).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}

export function startExpo({ isOpenToLan, publicHostname, ports }: Network): ExpoProcess {
  const child = spawn(
    process.execPath,
    [
      // Metro listens on the first address of `localhost`, and on ::1 it would refuse 127.0.0.1.
      '--dns-result-order=ipv4first',
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      'start',
      isOpenToLan ? '--lan' : '--localhost',
      `--port=${ports.app}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      // Given the terminal, Expo shows its keyboard menu and the QR code, which only a phone needs.
      stdio: isOpenToLan ? 'inherit' : ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        // Unless headless, Expo announces itself on the network and downloads a desktop debugger.
        ...(isOpenToLan
          ? { REACT_NATIVE_PACKAGER_HOSTNAME: publicHostname }
          : { EXPO_UNSTABLE_HEADLESS: '1' }),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Expo would rewrite tsconfig.json.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_API_PORT: String(ports.api),
      },
    },
  );
  child.stdout?.pipe(process.stdout);
  process.on('exit', () => child.kill());
  const exited = once(child, 'exit').then(() => child.exitCode ?? 0);

  return {
    ready: waitForMetro(ports.app),
    exited,
    async stop() {
      child.kill();
      await Promise.race([exited, sleep(STOP_TIMEOUT_MS).then(() => child.kill('SIGKILL'))]);
    },
  };
}

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTestClient } from '../client';
import { waitUntil } from '../waitUntil';

const START_TIMEOUT_MS = 300_000;

/** Runs the server as a process of its own, with no variable but those of `environment`. */
export function spawnServer(environment, entryFile) {
  const execArgv = entryFile.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = fork(entryFile, { env: environment, execArgv, silent: true });
  const stdoutLines = [];
  const stderrLines = [];
  createInterface(child.stdout).on('line', (line) => stdoutLines.push(line));
  createInterface(child.stderr).on('line', (line) => stderrLines.push(line));
  const exitCode = once(child, 'close').then(([code]) => code);

  return {
    child,
    environment,
    stdoutLines,
    stderrLines,
    exitCode,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    findLogEntry: (predicate) => stdoutLines.map((line) => JSON.parse(line)).find(predicate),
    /** Resolves with the exit code. */
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

export async function waitUntilStarted(serverProcess) {
  const { port } = await waitUntil(() => {
    if (!serverProcess.isRunning())
      throw new Error(`The server exited: ${serverProcess.stderrLines.join('\n')}`);
    return serverProcess.findLogEntry((entry) => entry.message === 'Server started');
  }, START_TIMEOUT_MS);
  const origin = `http://127.0.0.1:${port}`;
  const apiUrl = `${origin}/api`;
  return {
    ...serverProcess,
    port,
    origin,
    apiUrl,
    anonymous: createTestClient(apiUrl),
    platform: createTestClient(apiUrl, { accessToken: serverProcess.environment.PLATFORM_API_KEY }),
  };
}

/** The same sign-in, with its requests sent to `instance`. */
export function routeToInstance(seller, instance) {
  return { ...seller, ...createTestClient(instance.apiUrl, seller.getTokens()), server: instance };
}

import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const ENTRY_FILE = fileURLToPath(new URL('instanceMain.ts', import.meta.url));

async function setClock({ child }, clockSetting) {
  child.send(clockSetting);
  await once(child, 'message');
}

/** Two instances with one adjustable clock. Run its operations one at a time. */
export async function startCluster(deployment) {
  let offsetSeconds = 0;

  async function startInstance() {
    const instance = await deployment.startInstance({}, ENTRY_FILE);
    await setClock(instance, { offsetSeconds });
    return instance;
  }
  const instances = await Promise.all([startInstance(), startInstance()]);

  function assertRunning() {
    const crashed = instances.find((instance) => !instance.isRunning());
    if (crashed) throw new Error(`An instance exited by itself:\n${crashed.stderrLines.join('\n')}`);
  }

  async function setClocks(clockSetting) {
    assertRunning();
    await Promise.all(instances.map((instance) => setClock(instance, clockSetting)));
  }

  return {
    instances,
    async killAndReplace(index) {
      assertRunning();
      await instances[index].kill('SIGKILL');
      instances[index] = await startInstance();
    },
    shiftClock(seconds) {
      offsetSeconds += seconds;
      return setClocks({ offsetSeconds });
    },
    /** Resolves with the time at which the clock stands. */
    async freezeClock() {
      const frozenAt = new Date(Date.now() + offsetSeconds * 1000).toISOString();
      await setClocks({ frozenAt });
      return frozenAt;
    },
  };
}

import { once } from 'node:events';

export default async function stopServer() {
  const child = globalThis.testServerProcess;
  if (!child.connected) return;
  child.disconnect();
  await once(child, 'exit');
}

import { fork } from 'node:child_process';
import { join } from 'node:path';

const SERVER_PATH = join(__dirname, '../../../test/support/appTestServer.ts');

export default async function startServer() {
  const child = fork(SERVER_PATH, { execArgv: ['--import', 'tsx'] });
  const { apiUrl, fixtureUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The test server exited with code ${code}`)));
  });
  globalThis.testServerProcess = child;
  Object.assign(process.env, { TEST_API_URL: apiUrl, TEST_FIXTURE_URL: fixtureUrl });
}

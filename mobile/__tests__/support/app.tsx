import { cleanupAsync, configure, render, screen } from '@testing-library/react-native/pure';
import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';
import { createApp } from '@/app/createApp';
import { i18n } from '@/locales/i18n';
import { createHttpClient } from '@/services/api/httpClient';
import { writeValue } from '@/services/database/keyValues';
import { createLocalDatabase } from '@/services/database/localDatabase';
import { migrateLocalDatabase } from '@/services/database/migrations';
import { createDeviceServices } from '@/services/device/deviceServices';
import { closeDialog } from '@/services/feedback';
import { createObservable } from '@/services/observable';
import { network, sendHttpRequest, waitForRequests } from './network';
import { createSqliteDriver } from './sqliteDriver';

const services = createDeviceServices(process.env.TEST_API_URL);
const http = createHttpClient(services.apiUrl, createObservable(true));

configure({ asyncUtilTimeout: 30_000 });

export async function createFixture(name) {
  const { body } = await sendHttpRequest(`${process.env.TEST_FIXTURE_URL}/${name}`);
  return JSON.parse(body.toString());
}

/** Calls the API as the same user on another device. */
export function callApi({ tokens }, routeName, input = {}) {
  return http.callRoute(routeName, input, { ...tokens, idempotencyKey: services.createId() });
}

/** Writes a file into the cache directory, as a picker or the camera does. */
export function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

/** A portrait photo of 12 megapixels, as a picker describes it. */
export async function createPhoto() {
  const file = createCacheFile('photo.png', new Uint8Array(await createFixture('image')));
  return { file, asset: { uri: file.uri, width: 3024, height: 4032 } };
}

/** Gives the phone empty storage, or that of a phone on which `user` has signed in. */
export async function installApp(user) {
  const driver = createSqliteDriver();
  jest.mocked(openDatabaseAsync).mockResolvedValue(driver);
  network.isConnected = true;
  await services.tokenStore.clearTokens();
  await i18n.changeLanguage('ar');
  if (!user) return;

  const database = createLocalDatabase(driver);
  await migrateLocalDatabase(database);
  await writeValue(database, 'account', user.account);
  await services.tokenStore.saveTokens(user.tokens);
}

export async function launchApp(initialUrl = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const App = createApp(services);
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Ends the app as the system would, and keeps its storage. */
export async function terminateApp() {
  const [runningApp] = screen.UNSAFE_root.findAll((element) => element.props.runtime, { deep: false });
  const session = runningApp?.props.runtime.auth.session.getValue();
  await cleanupAsync();
  session?.close();
  closeDialog();
  await waitForRequests();
}

export async function launchAs(user) {
  await installApp(user);
  await launchApp();
  return user;
}

/** Launches the app for a new seller, whose store has one record of each kind. */
export async function launchAsSeller() {
  return launchAs(await createFixture('seller'));
}

let sharedSeller;

/** For a test that changes nothing on the server. */
export async function launchAsSharedSeller() {
  sharedSeller ??= await createFixture('seller');
  return launchAs(sharedSeller);
}

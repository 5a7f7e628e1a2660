import { createHttpClient } from './api/httpClient';
import type { AppServices } from './appServices';
import { readValue, writeValue, type Preferences } from './database/keyValues';
import { CONNECTION_SETTINGS, createLocalDatabase, type SqliteDriver } from './database/localDatabase';
import { migrateLocalDatabase } from './database/migrations';
import { createObservable, type Observable } from './observable';
import { ANONYMOUS_USER_ID, loadDrafts, type Drafts } from './offline/drafts';
import { restoreAuth, type Auth } from './session/auth';
import type { SessionEnvironment } from './session/userSession';

const DEFAULT_PREFERENCES: Preferences = { language: 'ar', appearance: 'navy' };

/** The app's state outside React. It imports nothing from React Native. */
export interface Runtime extends SessionEnvironment {
  auth: Auth;
  anonymousDrafts: Drafts;
  preferences: Observable<Preferences>;
  savePreferences(changes: Partial<Preferences>): Promise<void>;
}

export async function startRuntime(services: AppServices, driver: SqliteDriver): Promise<Runtime> {
  await driver.execAsync(CONNECTION_SETTINGS);
  const database = createLocalDatabase(driver);
  await migrateLocalDatabase(database);

  const isOnline = createObservable(true);
  const environment = { services, database, isOnline, http: createHttpClient(services.apiUrl, isOnline) };
  const preferences = createObservable((await readValue(database, 'preferences')) ?? DEFAULT_PREFERENCES);

  return {
    ...environment,
    auth: await restoreAuth(environment),
    anonymousDrafts: await loadDrafts(database, ANONYMOUS_USER_ID),
    preferences,
    savePreferences(changes) {
      preferences.setValue({ ...preferences.getValue(), ...changes });
      return writeValue(database, 'preferences', preferences.getValue());
    },
  };
}

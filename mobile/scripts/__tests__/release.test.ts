import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { findBundleProblems } from '../bundleSources';
import { MOBILE_DIRECTORY } from '../exportApp';
import { findApiUrlProblem } from '../releaseApiUrl';

describe('the API address', () => {
  test.each(['https://sellers.example.com/api', 'https://example.com:8443/api/'])(
    '%s is accepted',
    (apiUrl) => {
      expect(findApiUrlProblem(apiUrl)).toBeNull();
    },
  );

  test.each([
    [undefined, 'is not set'],
    ['example.com/api', 'is not a URL'],
    ['https://example.com/api ', 'is not a URL'],
    ['http://example.com/api', 'must start with https://'],
    ['https://user:secret@example.com/api', 'no credentials'],
    ['https://example.com/api?', 'query'],
    ['https://example.com', 'must end in /api'],
  ])('%j is refused', (apiUrl, expectedReason) => {
    expect(findApiUrlProblem(apiUrl)).toContain(expectedReason);
  });
});

test('Metro keeps a separate cache for each API address', () => {
  const apiUrl = 'https://sellers.example.com/api';
  const cacheVersion = execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
  });
  expect(String(cacheVersion)).toContain(apiUrl);
});

describe('the bundle check', () => {
  const entry = 'mobile/index.ts';

  test.each(['dev/demo/logins.ts', 'test/support/client.ts', 'mobile/__tests__/support/app.tsx'])(
    'finds %s',
    (source) => {
      expect(findBundleProblems([entry, source], entry)).toEqual([`contains ${source}`]);
    },
  );

  test('accepts a library’s directory of the same name', () => {
    expect(findBundleProblems([entry, 'node_modules/library/dev/index.js'], entry)).toEqual([]);
  });

  test('fails if nothing was built', () => {
    expect(findBundleProblems([], entry)).toEqual([expect.stringContaining('no source map')]);
  });
});

describe('the native configuration', () => {
  let config;
  beforeAll(() => {
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    config = JSON.parse(execFileSync(process.execPath, command, { cwd: MOBILE_DIRECTORY, env }));
  });

  /** Gradle merges these into the app's manifest. */
  function listLibraryPermissions() {
    return Object.keys(dependencies)
      .map((name) => join(MOBILE_DIRECTORY, '../node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  }

  test('Android gets only the permissions that the app uses', () => {
    const names = new Set(listLibraryPermissions());
    for (const { $: attributes } of config._internal.modResults.android.manifest.manifest[
      'uses-permission'
    ]) {
      if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
      else names.add(attributes['android:name']);
    }

    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('iOS explains only the camera and the photo library, in both languages', () => {
    for (const texts of [config._internal.modResults.ios.infoPlist, config.locales.ar.ios]) {
      expect(
        Object.keys(texts)
          .filter((key) => key.endsWith('UsageDescription'))
          .sort(),
      ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
    }
  });
});

import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { findBundleProblems, listBundleSources, listSourceMaps } from './bundleSources';
import { exportApp, MOBILE_DIRECTORY, PHONE_OUTPUT_DIRECTORY } from './exportApp';

/** The server serves all of `dist`, so the browser bundle is exported again, elsewhere, with its maps. */
const BROWSER_CHECK_DIRECTORY = join(MOBILE_DIRECTORY, '.expo/bundle-check');

const BUNDLES = [
  { name: 'iOS', directory: join(PHONE_OUTPUT_DIRECTORY, '_expo/static/js/ios'), entry: 'mobile/index.ts' },
  {
    name: 'Android',
    directory: join(PHONE_OUTPUT_DIRECTORY, '_expo/static/js/android'),
    entry: 'mobile/index.ts',
  },
  { name: 'Browser', directory: BROWSER_CHECK_DIRECTORY, entry: 'mobile/index.ts' },
  { name: 'Server', directory: join(MOBILE_DIRECTORY, '../server/dist'), entry: 'server/main.ts' },
];

function reportProblem(problem: string): void {
  console.error(problem);
  process.exitCode = 1;
}

// The browser app does not read the address, and without it the export shares the cache of `npm run build`.
delete process.env.EXPO_PUBLIC_API_URL;
exportApp(BROWSER_CHECK_DIRECTORY, ['--platform', 'web']);
for (const { name, directory, entry } of BUNDLES) {
  const sources = listBundleSources(directory);
  const problems = findBundleProblems(sources, entry);
  for (const problem of problems) reportProblem(`${name}: ${problem}`);
  if (problems.length === 0) console.log(`${name}: ${sources.length} sources, none for development`);
}
rmSync(BROWSER_CHECK_DIRECTORY, { recursive: true });

for (const path of listSourceMaps(join(MOBILE_DIRECTORY, 'dist'))) {
  reportProblem(`Browser: the server would serve ${path}`);
}

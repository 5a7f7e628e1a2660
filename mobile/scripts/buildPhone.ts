import { exportApp, PHONE_OUTPUT_DIRECTORY } from './exportApp';
import { findApiUrlProblem } from './releaseApiUrl';

const problem = findApiUrlProblem(process.env.EXPO_PUBLIC_API_URL);
if (problem) {
  console.error(`EXPO_PUBLIC_API_URL ${problem}. Example: https://sellers.example.com/api`);
  process.exit(1);
}

const flags = ['--platform', 'ios', '--platform', 'android'];
if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn(`The Hermes compiler has no Linux ${process.arch} build, so the bundles are JavaScript`);
  flags.push('--no-bytecode');
}
exportApp(PHONE_OUTPUT_DIRECTORY, flags);

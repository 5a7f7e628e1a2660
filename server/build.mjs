import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

/** The domain workspace is TypeScript source. The others take less memory bundled than as hundreds of modules. */
const BUNDLED_PACKAGES = ['@midmak/domain', 'kysely', 'zod', '@asteasolutions/zod-to-openapi'];

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'main.ts', platform: 'platform.ts', worker: 'sheets/worker.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // A CommonJS entry would load a second copy of zod.
  mainFields: ['module', 'main'],
  external: Object.keys(dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
  logLevel: 'info',
});

import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'main.ts', platform: 'platform.ts', worker: 'sheets/worker.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain workspace is TypeScript source, so it is bundled. The server's packages load from node_modules.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@midmak/')),
  logLevel: 'info',
});

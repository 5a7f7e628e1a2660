import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

const REPOSITORY_DIRECTORY = join(__dirname, '../..');
const DEVELOPMENT_SOURCE = /^(dev|test|bench)\/|^(domain|mobile|server)\/(.+\/)?__tests__\//;

export function listSourceMaps(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .map((path) => join(directory, path));
}

/**
 * Lists the sources of the bundles in `directory`, relative to the repository. Metro writes them from the
 * repository's root with a leading slash, and esbuild writes them relative to the map.
 */
export function listBundleSources(directory: string): string[] {
  return listSourceMaps(directory).flatMap((mapPath) => {
    const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
    return sources
      .map((source) => join(source.startsWith('/') ? REPOSITORY_DIRECTORY : join(mapPath, '..'), source))
      .map((path) => relative(REPOSITORY_DIRECTORY, path).replaceAll(sep, '/'));
  });
}

/** The entry must be among the sources, or an absent build would pass. */
export function findBundleProblems(sources: readonly string[], entry: string): string[] {
  if (!sources.includes(entry)) return [`no source map lists ${entry}; was the bundle built?`];
  return [...new Set(sources)]
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `contains ${source}`);
}

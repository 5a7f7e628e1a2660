import { posix } from 'node:path';
import { getLocalName, type Archive } from './archive';

interface Relationship {
  id: string;
  /** The last segment of the type's URI, such as `worksheet`. */
  type: string;
  path: string;
}

interface WorkbookParts {
  sharedStringsPath: string | undefined;
  stylesPath: string | undefined;
  /** In the order of their tabs, without hidden sheets and charts. */
  worksheets: { name: string; path: string }[];
}

async function readRelationships(archive: Archive, partPath: string): Promise<Relationship[]> {
  const { dir: directory, base: fileName } = posix.parse(partPath);
  const relationships: Relationship[] = [];
  await archive.parsePart(posix.join(directory, '_rels', `${fileName}.rels`), {
    onOpen(_name, { Id: id, Type: type, Target: target }) {
      if (!id || !type || !target) return;
      relationships.push({ id, type: posix.basename(type), path: posix.resolve(directory, target) });
    },
  });
  return relationships;
}

function findPath(relationships: readonly Relationship[], type: string): string | undefined {
  return relationships.find((relationship) => relationship.type === type)?.path;
}

export async function findWorkbookParts(archive: Archive): Promise<WorkbookParts> {
  const workbookPath = findPath(await readRelationships(archive, '/'), 'officeDocument');
  if (!workbookPath) throw new Error('The archive has no officeDocument relationship');
  const relationships = await readRelationships(archive, workbookPath);
  const worksheetPaths = new Map(
    relationships.filter(({ type }) => type === 'worksheet').map(({ id, path }) => [id, path]),
  );

  const worksheets: WorkbookParts['worksheets'] = [];
  await archive.parsePart(workbookPath, {
    onOpen(elementName, { name = '', state = 'visible', ...attributes }) {
      if (elementName !== 'sheet' || state !== 'visible') return;
      const [, id = ''] = Object.entries(attributes).find(([key]) => getLocalName(key) === 'id') ?? [];
      const path = worksheetPaths.get(id);
      if (path) worksheets.push({ name, path });
    },
  });
  if (worksheets.length === 0) throw new Error('The document has no visible worksheet');
  return {
    sharedStringsPath: findPath(relationships, 'sharedStrings'),
    stylesPath: findPath(relationships, 'styles'),
    worksheets,
  };
}

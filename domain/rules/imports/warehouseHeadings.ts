import { LANGUAGES, type Language } from '../../contract/accounts';
import type { Warehouse } from '../../contract/warehouses';
import { getHeadingKey, HEADING_NAMES } from './headingNames';
import { foldNames } from './names';

export type NamedWarehouse = Pick<Warehouse, 'id' | 'name' | 'active'>;

interface WarehouseHeadings {
  warehouseId: string;
  /** The heading of its quantity column in an export. */
  exported: Record<Language, string>;
  /** The keys of the headings that this or an earlier export may have. */
  exportedKeys: string[];
  /** The keys of headings that a seller types: the name, alone or beside a word for quantity. */
  typedKeys: string[];
}

const QUANTITY_KEYS = foldNames(HEADING_NAMES.quantity);

function formatHeading(label: string, language: Language): string {
  return `${HEADING_NAMES.quantity[language][0]}: ${label}`;
}

/** Warehouse names need not be unique. Those that are not get the start of the warehouse's id. */
export function listWarehouseHeadings(warehouses: readonly NamedWarehouse[]): WarehouseHeadings[] {
  const nameKeys = warehouses.map(({ name }) => getHeadingKey(name));
  return warehouses.map(({ id, name }) => {
    const key = getHeadingKey(name);
    const isUnique = key !== '' && nameKeys.indexOf(key) === nameKeys.lastIndexOf(key);
    const nameWithId = `${name} #${id.slice(0, 8)}`;
    const label = isUnique ? name : nameWithId;
    return {
      warehouseId: id,
      exported: { ar: formatHeading(label, 'ar'), en: formatHeading(label, 'en') },
      exportedKeys: LANGUAGES.flatMap((language) =>
        [nameWithId, label].map((text) => getHeadingKey(formatHeading(text, language))),
      ),
      typedKeys: isUnique ? [key, ...QUANTITY_KEYS.flatMap((word) => [word + key, key + word])] : [],
    };
  });
}

import type { Category, Unit } from '../../contract/products';
import { foldName, indexNames, type Names } from './names';

// prettier-ignore
export const UNIT_NAMES: Record<Unit, Names> = {
  bag: { ar: ['كيس', 'أكياس', 'شيكارة', 'شكارة', 'شوال'], en: ['Bag', 'bags', 'sack', 'sacks'] },
  ton: { ar: ['طن', 'أطنان', 'طن متري'], en: ['Ton', 'tons', 'tonne', 'tonnes', 'metric ton', 't'] },
  m2: {
    ar: ['متر مربع', 'م2', 'متر2', 'م مربع', 'أمتار مربعة', 'متر مسطح'],
    en: ['m²', 'sqm', 'square meter', 'square meters', 'square metre', 'square metres'],
  },
  m3: {
    ar: ['متر مكعب', 'م3', 'متر3', 'م مكعب', 'أمتار مكعبة'],
    en: ['m³', 'cbm', 'cu m', 'cubic meter', 'cubic meters', 'cubic metre', 'cubic metres'],
  },
  piece: {
    ar: ['قطعة', 'قطع', 'حبة', 'حبات', 'عدد', 'وحدة'],
    en: ['Piece', 'pieces', 'pc', 'pcs', 'pce', 'each', 'ea', 'no', 'nos', 'unit', 'units'],
  },
  meter: {
    ar: ['متر', 'م', 'أمتار', 'متر طولي', 'م ط', 'م طولي'],
    en: ['Meter', 'meters', 'metre', 'metres', 'm', 'mtr', 'lm', 'linear meter', 'linear metre'],
  },
};

// prettier-ignore
export const CATEGORY_NAMES: Record<Category, Names> = {
  cement: { ar: ['أسمنت', 'سمنت'], en: ['Cement'] },
  steel: { ar: ['حديد', 'حديد تسليح', 'فولاذ', 'صلب'], en: ['Steel', 'rebar', 'iron'] },
  blocks: { ar: ['بلوك', 'بلك', 'طوب', 'طابوق', 'بلوك وطوب'], en: ['Blocks', 'block', 'bricks', 'brick'] },
  aggregates: {
    ar: ['رمل وبحص', 'رمل', 'بحص', 'حصى', 'ركام', 'رمل وحصى'],
    en: ['Aggregates', 'aggregate', 'sand', 'gravel', 'sand and gravel'],
  },
  tiles: { ar: ['بلاط', 'سيراميك', 'بورسلان', 'بلاط وسيراميك'], en: ['Tiles', 'tile', 'ceramics', 'porcelain'] },
  timber: { ar: ['أخشاب', 'خشب'], en: ['Timber', 'wood', 'lumber', 'plywood'] },
  paint: { ar: ['دهانات', 'دهان', 'بويات', 'أصباغ', 'طلاء'], en: ['Paint', 'paints'] },
  plumbing: { ar: ['سباكة', 'مواسير', 'أنابيب', 'أدوات صحية'], en: ['Plumbing', 'pipes', 'sanitary'] },
  electrical: { ar: ['كهرباء', 'كهربائيات', 'أدوات كهربائية'], en: ['Electrical', 'electric', 'electricals'] },
  insulation: { ar: ['عزل', 'عوازل', 'مواد عزل'], en: ['Insulation', 'waterproofing'] },
  tools: { ar: ['أدوات', 'عدد', 'عدد وأدوات'], en: ['Tools', 'tool'] },
  other: { ar: ['أخرى'], en: ['Other'] },
};

const UNITS_BY_NAME = indexNames(UNIT_NAMES);
const CATEGORIES_BY_NAME = indexNames(CATEGORY_NAMES);

/** The whole text must name the unit, so that `100 قطعة` is not one piece. */
export function findUnit(text: string): Unit | undefined {
  return UNITS_BY_NAME.get(foldName(text));
}

/** Shops write a list of paths, as in `Offers, Materials > Cement`. The first known name counts. */
export function findCategory(text: string): Category | undefined {
  return text
    .split(/[>,،/|]/)
    .map((name) => CATEGORIES_BY_NAME.get(foldName(name)))
    .find((category) => category !== undefined);
}

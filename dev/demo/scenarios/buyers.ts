import type { Category } from '@midmak/domain/contract/products';

export interface Buyer {
  buyerName: string;
  buyerPhone: string;
  buyerCity: string;
  addressText: string;
  /** What this buyer's generated orders hold. */
  categories: Category[];
}

export const BUYERS = {
  contractor: {
    buyerName: 'مؤسسة أركان نجد للمقاولات',
    buyerPhone: '+966500000101',
    buyerCity: 'الرياض',
    addressText: 'حي النرجس، شارع أنس بن مالك، قطعة 412',
    categories: ['cement', 'steel', 'aggregates'],
  },
  developer: {
    buyerName: 'شركة ديار اليمامة للتطوير',
    buyerPhone: '+966500000102',
    buyerCity: 'الرياض',
    addressText: 'حي الرمال، مشروع الفلل، البوابة 2',
    categories: ['cement', 'steel', 'blocks'],
  },
  builder: {
    buyerName: 'مقاولات سعد الدوسري',
    buyerPhone: '+966500000103',
    buyerCity: 'الخرج',
    addressText: 'حي الخزامى، خلف الجامع الكبير',
    categories: ['cement', 'blocks', 'timber'],
  },
  homeOwner: {
    buyerName: 'عبدالله القحطاني',
    buyerPhone: '+966500000104',
    buyerCity: 'الرياض',
    addressText: 'حي المهدية، شارع 24، فيلا تحت الإنشاء',
    categories: ['tiles', 'paint', 'cement'],
  },
  decorator: {
    buyerName: 'مكتب هيفاء الشمري للديكور',
    buyerPhone: '+966500000105',
    buyerCity: 'الدرعية',
    addressText: 'حي الخالدية، شارع الأمير سطام، مبنى 7',
    categories: ['tiles', 'paint', 'other'],
  },
  installer: {
    buyerName: 'مؤسسة الينبوع للسباكة والكهرباء',
    buyerPhone: '+966500000106',
    buyerCity: 'الرياض',
    addressText: 'حي طويق، شارع نجم الدين، محل 15',
    categories: ['plumbing', 'electrical'],
  },
  roofer: {
    buyerName: 'مؤسسة الدرع للعوازل',
    buyerPhone: '+966500000107',
    buyerCity: 'الرياض',
    addressText: 'حي الياسمين، شارع القادسية، عمارة 31',
    categories: ['insulation', 'tools'],
  },
  farmOwner: {
    buyerName: 'فهد المطيري',
    buyerPhone: '+966500000108',
    buyerCity: 'المزاحمية',
    addressText: 'مخطط الاستراحات، قطعة 88',
    categories: ['blocks', 'aggregates', 'tools'],
  },
} satisfies Record<string, Buyer>;

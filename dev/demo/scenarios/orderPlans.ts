import { DEMO_PRODUCTS } from '../catalogue/products';
import { createRandom, type Random } from '../random';
import { BUYERS } from './buyers';
import type { DemoOrder } from './orders';

export const HISTORY_DAYS = 60;

const BUYER_NOTES = [
  'التوصيل قبل 7 الصباح لو سمحتم، عندنا صبّة.',
  'اتصلوا على المشرف قبل الوصول بنصف ساعة.',
  'الشارع ضيق، نحتاج دينا وليس تريلا.',
  'التنزيل داخل السور، والحارس موجود طول اليوم.',
  'أرسلوا سند التسليم مع السائق.',
];

/** The orders that give the store every status, its low and sold-out products, and a shortage. */
const FIXED_ORDERS: DemoOrder[] = [
  {
    daysAgo: 41,
    hour: 11.2,
    buyer: BUYERS.farmOwner,
    quantities: { 'RB-20': 3 },
    status: 'rejected',
    reason: 'لا تتوفر تريلا للمزاحمية هذا الأسبوع',
  },
  {
    daysAgo: 27,
    hour: 9.4,
    buyer: BUYERS.decorator,
    quantities: { 'TIL-MRB-80': 90 },
    status: 'cancelled',
    reason: 'غيّر العميل المقاس',
  },
  {
    daysAgo: 16,
    hour: 10.1,
    buyer: BUYERS.homeOwner,
    quantities: { 'TIL-MOS-30': 60, 'CEM-WHT-50': 40 },
    status: 'delivered',
  },
  { daysAgo: 6, hour: 13.6, buyer: BUYERS.developer, quantities: { 'PLB-HTR-80': 12 }, status: 'delivered' },
  {
    daysAgo: 5,
    hour: 14.3,
    buyer: BUYERS.installer,
    quantities: { 'PLB-VLV-25': 40 },
    status: 'rejected',
    reason: 'الكمية غير متوفرة، والتوريد بعد أسبوعين',
  },
  {
    daysAgo: 3,
    hour: 8.7,
    buyer: BUYERS.builder,
    quantities: { 'AGG-GRV-20': 24 },
    status: 'cancelled',
    reason: 'تأجل موعد الصبّة',
  },
  {
    daysAgo: 2,
    hour: 14.2,
    buyer: BUYERS.roofer,
    quantities: { 'INS-BIT-04': 24, 'INS-CLD-18': 6 },
    status: 'delivered',
    hasProof: true,
  },
  {
    daysAgo: 2,
    hour: 14.6,
    buyer: BUYERS.builder,
    quantities: { 'BLK-HOL-20': 1500, 'CEM-OPC-50': 60 },
    status: 'shipped',
  },
  {
    daysAgo: 2,
    hour: 15.3,
    buyer: BUYERS.decorator,
    quantities: { 'PNT-INT-18': 9, 'PNT-PRM-18': 4 },
    status: 'shipped',
    note: BUYER_NOTES[4],
  },
  {
    daysAgo: 1,
    hour: 9.3,
    buyer: BUYERS.developer,
    quantities: { 'RB-16': 3, 'RB-08': 1, 'WIR-TIE-10': 4 },
    status: 'preparing',
    note: BUYER_NOTES[1],
  },
  {
    daysAgo: 1,
    hour: 11.8,
    buyer: BUYERS.installer,
    quantities: { 'PLB-PVC-110': 18, 'PLB-ELB-110': 30 },
    status: 'preparing',
  },
  {
    daysAgo: 1,
    hour: 15.4,
    buyer: BUYERS.farmOwner,
    quantities: { 'PAV-INT-06': 120, 'AGG-SND-R': 16 },
    status: 'accepted',
  },
  { daysAgo: 1, hour: 21.6, buyer: BUYERS.roofer, quantities: { 'INS-XPS-50': 220 }, status: 'new' },
  {
    daysAgo: 0,
    hour: 14,
    buyer: BUYERS.builder,
    quantities: { 'CEM-SRC-50': 160, 'TMB-PLY-18': 20 },
    status: 'accepted',
  },
  // Only 6 bags of white cement are left, so this order cannot be accepted.
  {
    daysAgo: 0,
    hour: 17,
    buyer: BUYERS.decorator,
    quantities: { 'CEM-WHT-50': 30, 'ADH-TIL-20': 20 },
    status: 'new',
  },
  {
    daysAgo: 0,
    hour: 21,
    buyer: BUYERS.homeOwner,
    quantities: { 'TIL-POR-60': 85, 'ADH-TIL-20': 18 },
    status: 'new',
    note: BUYER_NOTES[2],
  },
  {
    daysAgo: 0,
    hour: 23.6,
    buyer: BUYERS.contractor,
    quantities: { 'CEM-OPC-50': 200, 'RB-12': 2, 'AGG-SND-W': 16 },
    status: 'new',
    note: BUYER_NOTES[0],
  },
];

function generateDeliveredOrder(random: Random, daysAgo: number): DemoOrder {
  const buyer: DemoOrder['buyer'] = random.pickItem(Object.values(BUYERS));
  const lots = DEMO_PRODUCTS.flatMap(({ sku, category, lotSize }) =>
    lotSize && buyer.categories.includes(category) ? [{ sku, lotSize }] : [],
  );
  const orderedLots = Array.from({ length: random.getInteger(1, 4) }, () => random.pickItem(lots));
  return {
    daysAgo,
    hour: random.getInteger(7 * 60, 14 * 60) / 60,
    buyer,
    quantities: Object.fromEntries(
      orderedLots.map(({ sku, lotSize }) => [sku, lotSize * random.getInteger(1, 4)]),
    ),
    status: 'delivered',
    note: random.getInteger(1, 3) === 1 ? random.pickItem(BUYER_NOTES) : undefined,
  };
}

export function planOrders(): DemoOrder[] {
  const random = createRandom(2026);
  const orders = [...FIXED_ORDERS];
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 2; daysAgo--) {
    const orderCount = random.pickItem(daysAgo > HISTORY_DAYS / 2 ? [0, 1, 1, 1] : [0, 1, 1, 1, 2]);
    orders.push(...Array.from({ length: orderCount }, () => generateDeliveredOrder(random, daysAgo)));
  }
  return orders;
}

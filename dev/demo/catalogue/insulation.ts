import { drawSheets } from '../pictures/boards';
import { drawBucket } from '../pictures/containers';
import { drawRoll } from '../pictures/cylinders';
import type { DemoProduct } from './demoProduct';

export const INSULATION_PRODUCTS: DemoProduct[] = [
  {
    sku: 'INS-BIT-04',
    nameAr: 'لفائف عزل مائي بيتومين 4 مم',
    nameEn: 'Bitumen membrane 4 mm',
    description: 'لفة 10 م² مسلحة بالبوليستر، للأسطح والحمامات.',
    category: 'insulation',
    unit: 'piece',
    price: '118.00',
    openingStock: { yard: 380, branch: 150 },
    lotSize: 8,
    drawPicture: () => drawRoll('#33373D', '#D93A32'),
  },
  {
    sku: 'INS-RCK-50',
    nameAr: 'صوف صخري 5 سم',
    nameEn: 'Rock wool roll 5 cm',
    description: 'لفة 12 م² لعزل الحرارة والصوت.',
    category: 'insulation',
    unit: 'piece',
    price: '135.00',
    openingStock: { yard: 170 },
    lotSize: 4,
    drawPicture: () => drawRoll('#DDB648', '#DDE2E8'),
  },
  {
    sku: 'INS-XPS-50',
    nameAr: 'ألواح عزل بوليسترين 5 سم',
    nameEn: 'Extruded polystyrene board 5 cm',
    description: 'كثافة 35 كجم/م³، للأسطح.',
    category: 'insulation',
    unit: 'm2',
    price: '24.00',
    openingStock: { yard: 2400 },
    lotSize: 50,
    drawPicture: () => drawSheets('#62B2E8', '#62B2E8', 4),
  },
  {
    sku: 'INS-CLD-18',
    nameAr: 'عازل بيتومين بارد 18 لتر',
    nameEn: 'Cold bitumen coating 18 L',
    description: 'لدهان القواعد والرقاب قبل الدفان.',
    category: 'insulation',
    unit: 'piece',
    price: '62.00',
    openingStock: { yard: 190, branch: 90 },
    lotSize: 4,
    drawPicture: () => drawBucket('#D9A21B', '#33373D'),
  },
];

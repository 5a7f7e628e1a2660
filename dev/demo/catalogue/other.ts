import { drawSheets } from '../pictures/boards';
import { drawHelmet } from '../pictures/tools';
import type { DemoProduct } from './demoProduct';

export const OTHER_PRODUCTS: DemoProduct[] = [
  {
    sku: 'GYP-BRD-12',
    nameAr: 'ألواح جبس مقاومة للرطوبة 12.5 مم',
    nameEn: 'Moisture-resistant gypsum board 12.5 mm',
    description: 'لوح 120 × 240 سم لأسقف المطابخ والحمامات.',
    category: 'other',
    unit: 'piece',
    price: '29.00',
    openingStock: { yard: 850 },
    lotSize: 20,
    drawPicture: () => drawSheets('#8FC4A0', '#F4F2EC', 9),
  },
  {
    sku: 'GYP-PWD-40',
    nameAr: 'جبس ديكور 40 كجم',
    nameEn: 'Gypsum plaster 40 kg',
    description: '',
    category: 'other',
    unit: 'bag',
    price: '17.00',
    openingStock: {},
    status: 'draft',
  },
  {
    sku: 'SAF-HLM-01',
    nameAr: 'خوذة سلامة صفراء',
    nameEn: 'Yellow safety helmet',
    description: 'بحزام داخلي قابل للتعديل.',
    category: 'other',
    unit: 'piece',
    price: '14.00',
    openingStock: { showroom: 240 },
    lotSize: 5,
    drawPicture: () => drawHelmet('#F5BE1B'),
  },
];

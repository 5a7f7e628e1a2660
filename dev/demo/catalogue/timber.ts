import { drawSheets, drawTimber } from '../pictures/boards';
import type { DemoProduct } from './demoProduct';

export const TIMBER_PRODUCTS: DemoProduct[] = [
  {
    sku: 'TMB-PLY-18',
    nameAr: 'بليوت أسود مدهون 18 مم',
    nameEn: 'Film-faced plywood 18 mm',
    description: 'لوح 122 × 244 سم للشدات الخرسانية.',
    category: 'timber',
    unit: 'piece',
    price: '92.00',
    openingStock: { yard: 620, branch: 240 },
    lotSize: 10,
    drawPicture: () => drawSheets('#35241C', '#CFA265', 8),
  },
  {
    sku: 'TMB-SQR-10',
    nameAr: 'خشب مرابيع 10 سم طول 4 م',
    nameEn: 'Timber beam 10 cm, 4 m',
    description: 'خشب أبيض مجفف لأعمال النجارة المسلحة.',
    category: 'timber',
    unit: 'piece',
    price: '44.00',
    openingStock: { yard: 900 },
    lotSize: 20,
    drawPicture: () => drawTimber('#DDB273', 4, 3),
  },
  {
    sku: 'TMB-PLK-25',
    nameAr: 'خشب لتزانة 2.5 سم طول 4 م',
    nameEn: 'Formwork plank 2.5 cm, 4 m',
    description: 'عرض 10 سم، لجوانب الشدات.',
    category: 'timber',
    unit: 'piece',
    price: '14.50',
    openingStock: { yard: 1800, branch: 700 },
    lotSize: 30,
    drawPicture: () => drawTimber('#D19A58', 3, 6),
  },
];

import type { SeedContext } from '../seedContext';
import type { Scenario } from '../timeline';

interface DemoReview {
  daysAgo: number;
  sku: string;
  stars: number;
  buyerDisplay: string;
  text: string;
  reply?: string;
}

/** The seller has not opened the reviews of these last days. */
const UNREAD_DAYS = 4;

const REVIEWS: DemoReview[] = [
  {
    daysAgo: 52,
    sku: 'CEM-OPC-50',
    stars: 5,
    buyerDisplay: 'أركان نجد',
    text: 'أسمنت إنتاج جديد، ووصل قبل الموعد.',
    reply: 'الله يعطيكم العافية، نسعد بخدمتكم دائماً.',
  },
  {
    daysAgo: 47,
    sku: 'RB-12',
    stars: 5,
    buyerDisplay: 'ديار اليمامة',
    text: 'الوزن مضبوط، وشهادة المصنع مع الحمولة.',
  },
  {
    daysAgo: 43,
    sku: 'BLK-HOL-20',
    stars: 3,
    buyerDisplay: 'سعد د.',
    text: 'البلوك زين، لكن تكسّر منه نحو 30 حبة وقت التنزيل.',
    reply: 'نعتذر منك. صرنا ننزّل بالرافعة، ونعوضك عن المكسور في طلبك القادم.',
  },
  {
    daysAgo: 38,
    sku: 'CEM-OPC-50',
    stars: 4,
    buyerDisplay: 'عبدالله ق.',
    text: 'السعر مناسب، وكيسان وصلا مشقوقين.',
  },
  { daysAgo: 34, sku: 'AGG-SND-W', stars: 5, buyerDisplay: 'فهد م.', text: 'رمل نظيف وما احتاج نخل.' },
  { daysAgo: 29, sku: 'CEM-SRC-50', stars: 5, buyerDisplay: 'سعد د.', text: '' },
  {
    daysAgo: 24,
    sku: 'PNT-INT-18',
    stars: 4,
    buyerDisplay: 'هيفاء ش.',
    text: 'تغطيته ممتازة من وجهين ورائحته خفيفة.',
    reply: 'شكراً لك، ونوفر تركيب الألوان في معرض العارض.',
  },
  {
    daysAgo: 21,
    sku: 'CEM-OPC-50',
    stars: 5,
    buyerDisplay: 'ديار اليمامة',
    text: 'ثالث طلب منهم، والتعامل ثابت.',
  },
  {
    daysAgo: 18,
    sku: 'ELC-WIR-025',
    stars: 1,
    buyerDisplay: 'الينبوع',
    text: 'طلبت أحمر ووصلني أزرق، وتعطل الشغل يوم كامل.',
    reply: 'الخطأ منا ونعتذر عنه. بدّلنا اللفات في اليوم التالي على حسابنا.',
  },
  {
    daysAgo: 13,
    sku: 'TIL-MOS-30',
    stars: 5,
    buyerDisplay: 'عبدالله ق.',
    text: 'لونه في المسبح أجمل من الصورة.',
  },
  {
    daysAgo: 11,
    sku: 'RB-16',
    stars: 4,
    buyerDisplay: 'أركان نجد',
    text: 'حديد نظيف بلا صدأ، والتريلا تأخرت ساعة.',
  },
  {
    daysAgo: 8,
    sku: 'CEM-OPC-50',
    stars: 3,
    buyerDisplay: 'سعد د.',
    text: 'الأسمنت جيد، لكن رسوم التوصيل للخرج مرتفعة.',
  },
  {
    daysAgo: 4,
    sku: 'TIL-POR-60',
    stars: 2,
    buyerDisplay: 'هيفاء ش.',
    text: 'خمسة كراتين وصلت مكسّرة الأطراف. التغليف يحتاج عناية أكثر.',
  },
  { daysAgo: 2, sku: 'ADH-TIL-20', stars: 4, buyerDisplay: 'عبدالله ق.', text: 'المبلّط مدحه، ويمسك بسرعة.' },
  {
    daysAgo: 1,
    sku: 'INS-BIT-04',
    stars: 5,
    buyerDisplay: 'الدرع للعوازل',
    text: 'السماكة مطابقة، والتوصيل ثاني يوم. بيّض الله وجيهكم.',
  },
];

async function* simulateReview(
  context: SeedContext,
  { daysAgo, sku, reply, ...fields }: DemoReview,
): Scenario {
  const { seller, platform, getProduct, getPastTime } = context;
  yield getPastTime(daysAgo, 19.3);
  const { id } = await platform.callRoute('createReview', {
    ...fields,
    externalId: `demo-${daysAgo}`,
    productId: getProduct(sku).id,
  });
  if (daysAgo <= UNREAD_DAYS) return;

  yield getPastTime(daysAgo - 1, 8);
  if (reply) await seller.callRoute('replyToReview', { id, reply });
  else await seller.callRoute('markReviewRead', { id });
}

export function listReviewScenarios(context: SeedContext): Scenario[] {
  return REVIEWS.map((review) => simulateReview(context, review));
}

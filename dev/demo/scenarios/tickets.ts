import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { TicketStatus } from '@midmak/domain/contract/tickets';
import { drawTiles } from '../pictures/masonry';
import { renderPicture } from '../pictures/render';
import { strokePath } from '../pictures/svg';
import type { SeedContext } from '../seedContext';
import type { Scenario } from '../timeline';
import { BUYERS } from './buyers';
import { simulateOrder } from './orders';

const IBAN_LETTER_FILE = new URL('./ibanLetter.pdf', import.meta.url);

async function answerTicket(
  { platform }: SeedContext,
  id: string,
  status: TicketStatus,
  body: string,
): Promise<void> {
  await platform.callRoute('addAgentMessage', { id, status, body, externalId: randomUUID() });
}

async function uploadAttachment({ seller }: SeedContext, file: File): Promise<string> {
  return (await seller.callRoute('createUpload', { purpose: 'ticket', fileName: file.name }, { file })).id;
}

async function* simulateClosedTicket(context: SeedContext): Scenario {
  const { seller, getPastTime } = context;
  yield getPastTime(25, 11.1);
  const { id } = await seller.callRoute('createTicket', {
    subject: 'رُفض طلب السحب الأخير',
    category: 'payment',
    body: 'السلام عليكم، رُفض طلب السحب الذي قدمناه أمس. ما المطلوب منا بالضبط؟',
  });

  yield getPastTime(25, 13.4);
  await answerTicket(
    context,
    id,
    'awaiting_seller',
    'وعليكم السلام. نحتاج خطاباً من المؤسسة يؤكد رقم الآيبان، بصيغة PDF.',
  );

  yield getPastTime(24, 9.6);
  const letter = new File([new Uint8Array(await readFile(IBAN_LETTER_FILE))], 'خطاب الآيبان.pdf');
  const attachmentIds = [await uploadAttachment(context, letter)];
  await seller.callRoute('addTicketMessage', { id, body: 'تفضلوا الخطاب.', attachmentIds });

  yield getPastTime(23, 10.2);
  await answerTicket(context, id, 'resolved', 'وثّقنا الحساب، ويمكنكم تقديم طلب السحب من جديد.');
}

async function* simulateResolvedTicket(context: SeedContext): Scenario {
  const { seller, getPastTime } = context;
  yield getPastTime(4, 12.3);
  const { id } = await seller.callRoute('createTicket', {
    subject: 'حديد 20 مم لا يظهر في بحث السوق',
    category: 'product',
    body: 'المنتج منشور وكميته متوفرة، لكن العملاء لا يجدونه في البحث.',
  });

  yield getPastTime(3, 9.8);
  await answerTicket(context, id, 'resolved', 'حدّثنا نتائج البحث وصار المنتج يظهر. شكراً لتنبيهكم.');
}

async function* simulateAnsweredTicket(context: SeedContext): Scenario {
  const { seller, getPastTime } = context;
  yield getPastTime(2, 16.2);
  const { id } = await seller.callRoute('createTicket', {
    subject: 'إضافة فرع الخرج إلى صفحة المتجر',
    category: 'account',
    body: 'نرغب في إظهار عنوان فرع الخرج للعملاء في صفحة المتجر.',
  });

  yield getPastTime(1, 17.6);
  await answerTicket(
    context,
    id,
    'awaiting_seller',
    'أبشروا. أرسلوا صورة رخصة البلدية للفرع ونضيفه خلال يوم عمل.',
  );
}

async function* simulateRefundDispute(context: SeedContext): Scenario {
  const { seller, platform, getPastTime } = context;
  const order = yield* simulateOrder(context, {
    daysAgo: 6,
    hour: 10.6,
    buyer: BUYERS.decorator,
    quantities: { 'TIL-POR-60': 72 },
    status: 'delivered',
  });

  yield getPastTime(3, 12.5);
  await platform.callRoute('refundOrder', { id: order.id, externalId: 'demo', amount: '302.40' });

  yield getPastTime(1, 10.7);
  const cracks = strokePath(
    'M58 54l9 22-8 16 19 19-3 21 15 32M67 76l21 5 12 16 24 5M78 111l-24 9-26-4',
    '#4A3B28',
    1.6,
  );
  const photo = await renderPicture(drawTiles('#D8C3A0', 'plain') + cracks, 'البلاط المكسور.jpg');
  await seller.callRoute('createTicket', {
    subject: 'اعتراض على استرجاع مبلغ البورسلان',
    category: 'order',
    orderId: order.id,
    body: 'خُصمت منا قيمة خمسة كراتين، والكسر حصل بعد التسليم عند نقلها للدور الثاني. هذه صورة من الموقع.',
    attachmentIds: [await uploadAttachment(context, photo)],
  });
}

export function listTicketScenarios(context: SeedContext): Scenario[] {
  return [
    simulateClosedTicket(context),
    simulateResolvedTicket(context),
    simulateAnsweredTicket(context),
    simulateRefundDispute(context),
  ];
}

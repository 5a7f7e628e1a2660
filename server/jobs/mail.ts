import type { Language } from '@midmak/domain/contract/accounts';
import { escapeHtml } from '@midmak/domain/rules/html';
import type { Context, SigningContext } from '../context';
import { derivePasswordToken } from '../modules/accounts/passwordTokens';
import type { JobPayloads, MailContent } from './queue';

interface MailTemplate {
  subject: string;
  introduction: string;
  closing: string;
}

const TEMPLATES: Record<Language, Record<MailContent['kind'], MailTemplate>> = {
  ar: {
    welcome: {
      subject: 'أهلاً بك في مدماك',
      introduction: 'بقيت خطوة واحدة على تفعيل حسابك: اختيار كلمة المرور من هذا الرابط.',
      closing: 'الرابط صالح لمرة واحدة خلال 3 أيام. إن لم يكن الطلب منك فلا يلزمك أي إجراء.',
    },
    password_reset: {
      subject: 'كلمة مرور جديدة لحسابك في مدماك',
      introduction: 'لديك حساب في مدماك، ويمكنك اختيار كلمة مرور جديدة له من هذا الرابط.',
      closing: 'الرابط صالح لمرة واحدة خلال ساعتين. إن لم يكن الطلب منك فكلمة مرورك باقية كما هي.',
    },
    iban_changed: {
      subject: 'تغيّر الحساب البنكي لمتجرك في مدماك',
      introduction: 'ستُحوَّل طلبات السحب الجديدة إلى الآيبان المنتهي بالأرقام:',
      closing: 'إن لم يكن التغيير منك فيُرجى تغيير كلمة المرور والتواصل مع الدعم فوراً.',
    },
  },
  en: {
    welcome: {
      subject: 'Welcome to Midmak',
      introduction: 'One step is left to activate your account: choose a password at this link.',
      closing: 'The link works once, within 3 days. If you did not ask for it, you need do nothing.',
    },
    password_reset: {
      subject: 'A new password for your Midmak account',
      introduction: 'You have a Midmak account. Choose a new password for it at this link.',
      closing:
        'The link works once, within 2 hours. If you did not ask for it, your password stays as it is.',
    },
    iban_changed: {
      subject: 'The bank account of your Midmak store changed',
      introduction: 'New withdrawals will be paid to the IBAN that ends in:',
      closing: 'If you did not make this change, change your password and contact support now.',
    },
  },
};

function renderDetail(context: SigningContext, content: MailContent): { text: string; html: string } {
  if (content.kind === 'iban_changed') {
    return { text: content.ibanSuffix, html: `<b>${escapeHtml(content.ibanSuffix)}</b>` };
  }
  const link = `${context.settings.appUrl}/set-password?token=${derivePasswordToken(context, content.tokenSeed)}`;
  return { text: link, html: `<a dir="ltr" href="${escapeHtml(link)}">${escapeHtml(link)}</a>` };
}

export function sendMail(
  context: SigningContext & Pick<Context, 'mailer'>,
  { to, language, content }: JobPayloads['sendMail'],
): Promise<void> {
  const { subject, introduction, closing } = TEMPLATES[language][content.kind];
  const detail = renderDetail(context, content);
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  return context.mailer.sendMail({
    to,
    subject,
    text: [introduction, detail.text, closing].join('\n\n'),
    html: `<div lang="${language}" dir="${direction}"><p>${introduction}</p><p>${detail.html}</p><p>${closing}</p></div>`,
  });
}

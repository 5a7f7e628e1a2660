import type { Language } from '@midmak/domain/contract/accounts';

export async function applyLayoutDirection(language: Language): Promise<void> {
  document.documentElement.lang = language;
  document.dir = language === 'ar' ? 'rtl' : 'ltr';
}

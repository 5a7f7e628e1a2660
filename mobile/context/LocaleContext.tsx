import { createContext, use, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/locales/i18n';
import type { Language } from '@midmak/domain/contract/accounts';

interface Locale {
  language: Language;
  direction: 'rtl' | 'ltr';
  isRtl: boolean;
}

const LOCALES: Record<Language, Locale> = {
  ar: { language: 'ar', direction: 'rtl', isRtl: true },
  en: { language: 'en', direction: 'ltr', isRtl: false },
};

const LocaleContext = createContext(LOCALES.ar);

export function LocaleProvider({ language, children }: PropsWithChildren<{ language: Language }>): ReactNode {
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <LocaleContext value={LOCALES[language]}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return use(LocaleContext);
}

import { useMemo } from 'react';
import { useLocale } from '@/context/LocaleContext';
import { useStore } from '@/context/SessionContext';
import { i18n } from '@/locales/i18n';
import { createFormatter, type Formatter } from '@/services/format';

/** Formats in the app's language and the store's currency and time zone. */
export function useFormatter(): Formatter {
  const { language } = useLocale();
  const { currency } = useStore();
  return useMemo(() => createFormatter(i18n.getFixedT(language), language, currency), [language, currency]);
}

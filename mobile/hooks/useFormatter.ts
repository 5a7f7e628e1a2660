import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/context/LocaleContext';
import { useStore } from '@/context/SessionContext';
import { createFormatter, type Formatter } from '@/services/format';

/** Formats in the app's language and the store's currency and time zone. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { currency } = useStore();
  return useMemo(() => createFormatter(t, language, currency), [t, language, currency]);
}

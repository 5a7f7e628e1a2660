import { useEffect } from 'react';
import { useLocale } from '@/context/LocaleContext';
import { useIsOnline } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';

/** Tells the server the app's language, in which it writes mails. A failure is retried at the next reconnection. */
export function useMailLanguageSync(): void {
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const session = useSession();

  useEffect(() => {
    if (!isOnline || session.account.getValue().user.language === language) return;
    session.api
      .callRoute('updateProfile', { language })
      .then(session.saveAccount)
      .catch(() => undefined);
  }, [language, isOnline, session]);
}

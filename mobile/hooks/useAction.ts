import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, isRejection } from '@/services/api/errors';
import { describeError } from '@/services/errorText';
import { hideToast, showToast } from '@/services/feedback';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
}

/** Runs one call at a time. A failure shows a toast, with Retry unless the server rejected the request. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);
  const hasFailureToast = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    if (hasFailureToast.current) hideToast();
    hasFailureToast.current = false;
    try {
      await perform(...args);
    } catch (error) {
      // The sign-in screen is about to say that the session ended.
      if (hasErrorCode(error, 'unauthorized')) return;
      const action = isRejection(error)
        ? undefined
        : { label: t('common.retry'), onPress: () => void runAction(...args) };
      showToast({ tone: 'red', title: describeError(t, error), action });
      hasFailureToast.current = true;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: runAction, isPending };
}

import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import { useAction, type Action } from '@/hooks/useAction';
import { showDialog, showToast } from '@/services/feedback';
import { isolateText } from '@/services/format';

const MAX_NAMED_PRODUCTS = 8;

/** Asks first. With queued edits, it names their products and offers to sync or discard them. */
export function useSignOut(): Action<[]> {
  const { t } = useTranslation();
  const { auth } = useRuntime();
  const { outbox, sync } = useSession();

  function askAboutEdits(): Promise<'sync' | 'signOut' | null> {
    const entries = outbox.entries.getValue();
    const names = [...new Set(entries.map((entry) => `• ${isolateText(entry.product.nameAr)}`))];
    const hiddenCount = names.length - MAX_NAMED_PRODUCTS;
    return showDialog({
      title: t('more.unsyncedTitle', { count: entries.length }),
      message: [
        ...names.slice(0, MAX_NAMED_PRODUCTS),
        ...(hiddenCount > 0 ? [t('common.andMore', { number: hiddenCount })] : []),
      ].join('\n'),
      choices: [
        { id: 'sync', label: t('more.syncAndSignOut'), variant: 'primary' },
        { id: 'signOut', label: t('more.discardAndSignOut'), variant: 'danger' },
      ],
    });
  }

  function askToConfirm(): Promise<'signOut' | null> {
    return showDialog({
      title: t('more.signOutTitle'),
      message: t('more.signOutMessage'),
      choices: [{ id: 'signOut', label: t('more.signOut'), variant: 'danger' }],
    });
  }

  return useAction(async () => {
    const hasEdits = (): boolean => outbox.entries.getValue().length > 0;
    const choice = await (hasEdits() ? askAboutEdits() : askToConfirm());
    if (choice === 'sync') await sync.retryNow();
    if (choice === 'sync' && hasEdits()) showToast({ tone: 'red', title: t('more.syncIncomplete') });
    else if (choice) await auth.signOut();
  });
}

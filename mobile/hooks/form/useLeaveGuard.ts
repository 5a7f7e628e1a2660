import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { closeDialog, showDialog } from '@/services/feedback';

export interface GuardedForm {
  hasChanges(): boolean;
  markSaved(): void;
}

/** Asks before the screen of a changed form is closed. */
export function useLeaveGuard(form: GuardedForm): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDialogOpen = useRef(false);

  // A pending save can succeed and close the screen while the dialog is open.
  useEffect(
    () => () => {
      if (isDialogOpen.current) closeDialog();
    },
    [],
  );

  useEffect(() =>
    navigation.addListener('beforeRemove', async (event) => {
      if (!form.hasChanges()) return;
      event.preventDefault();
      isDialogOpen.current = true;
      const choice = await showDialog({
        title: t('form.leaveTitle'),
        message: t('form.leaveMessage'),
        cancelLabel: t('form.keepEditing'),
        choices: [
          { id: 'keep', label: t('form.keepForLater'), variant: 'secondary' },
          { id: 'discard', label: t('form.discard'), variant: 'danger' },
        ],
      });
      isDialogOpen.current = false;
      if (choice === 'discard') form.markSaved();
      if (choice) navigation.dispatch(event.data.action);
    }),
  );
}

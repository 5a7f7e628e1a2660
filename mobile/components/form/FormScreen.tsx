import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard, type GuardedForm } from '@/hooks/form/useLeaveGuard';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { Screen, type ScreenProps } from '../screen/Screen';
import { ScrollBody } from '../screen/ScrollBody';

interface FormScreenProps extends ScreenProps {
  form: GuardedForm & { submit: () => void; isPending: boolean; isRestored: boolean };
  /** Overrides for the pinned button, whose default label is Save. */
  submitButton?: Partial<ButtonProps>;
}

export function FormScreen({
  form,
  submitButton,
  footer,
  children,
  ...screen
}: PropsWithChildren<FormScreenProps>): ReactNode {
  const { t } = useTranslation();
  useLeaveGuard(form);

  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          <Button
            label={t('common.save')}
            onPress={form.submit}
            isPending={form.isPending}
            {...submitButton}
          />
        </>
      }
    >
      <ScrollBody isSubmitting={form.isPending}>
        {form.isRestored && <Notice icon="time-outline" message={t('form.restored')} />}
        {children}
      </ScrollBody>
    </Screen>
  );
}

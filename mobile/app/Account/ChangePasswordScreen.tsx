import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '@/components/Card';
import { FormPasswordField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { getNextKeyProps, getSubmitKeyProps } from '@/components/form/returnKey';
import { Notice } from '@/components/Notice';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useAccountWrite } from '@/hooks/queries/account';
import { useCloseWithSuccess } from '@/hooks/useCloseWithSuccess';
import { MIN_PASSWORD_LENGTH } from '@midmak/domain/contract/accounts';
import { routes } from '@midmak/domain/contract/routes';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    draftKey: 'changePassword',
    schema: routes.changePassword.input,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: useAccountWrite('changePassword'),
    onSuccess: useCloseWithSuccess(t('profile.passwordChanged')),
  });

  return (
    <FormScreen title={t('profile.changePassword')} form={form}>
      <SectionCard>
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('profile.currentPassword')}
          autoFocus
          {...getNextKeyProps(form.setFocus, 'newPassword')}
        />
        <FormPasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          {...getSubmitKeyProps(form.submit)}
        />
      </SectionCard>
      <Notice message={t('profile.otherDevicesHint')} />
    </FormScreen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { FormTextField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { MenuRow } from '@/components/MenuRow';
import { SummaryLine } from '@/components/SummaryLine';
import { useAccount } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useUpdateProfile } from '@/hooks/queries/account';
import { useCloseWithSuccess } from '@/hooks/useCloseWithSuccess';
import { isolateLtr } from '@/services/format';
import { routes } from '@midmak/domain/contract/routes';
import type { ScreenProps } from '../navigation/routes';

const schema = routes.updateProfile.input.pick({ name: true });

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const form = useAppForm({
    draftKey: 'profile',
    schema,
    defaultValues: { name: user.name },
    onSubmit: useUpdateProfile(),
    onSuccess: useCloseWithSuccess(t('common.saved')),
  });

  return (
    <FormScreen title={t('more.profile')} form={form}>
      <Section icon="person" title={t('profile.details')}>
        <FormTextField
          control={form.control}
          name="name"
          icon="person-outline"
          label={t('profile.name')}
          autoComplete="name"
        />
        <SummaryLine label={t('auth.email')} value={isolateLtr(user.email)} />
      </Section>
      <Section icon="shield-checkmark" title={t('profile.security')} gap={0}>
        <MenuRow
          icon="key-outline"
          title={t('profile.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          icon="trash-outline"
          tone="red"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </FormScreen>
  );
}

import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { SectionCard } from '@/components/Card';
import { FormPasswordField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { getSubmitKeyProps } from '@/components/form/returnKey';
import { Notice } from '@/components/Notice';
import { useRuntime } from '@/context/RuntimeContext';
import { useOptionalSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { MIN_PASSWORD_LENGTH } from '@midmak/domain/contract/accounts';
import { routes } from '@midmak/domain/contract/routes';
import { ignoreLink, USED_TOKEN_KEY } from '../navigation/linking';
import { LINK_PREFIX, SET_PASSWORD_PATH, type ScreenProps } from '../navigation/routes';

const schema = routes.confirmPasswordReset.input.pick({ token: true, password: true });

export function SetPasswordScreen({ route, navigation }: ScreenProps<'SetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { auth, anonymousDrafts } = useRuntime();
  const isSignedIn = useOptionalSession() !== null;
  const token = route.params?.token ?? '';
  const form = useAppForm({
    draftKey: 'setPassword',
    schema,
    defaultValues: { token, password: '' },
    onSubmit(input) {
      ignoreLink(token);
      return auth.signIn('confirmPasswordReset', input);
    },
    onSuccess: () => anonymousDrafts.setDraft(USED_TOKEN_KEY, token),
  });
  const isTokenInvalid = useFormState({ control: form.control }).errors.token !== undefined;

  return (
    <FormScreen
      title={t('auth.choosePassword')}
      form={form}
      submitButton={
        isTokenInvalid && !isSignedIn
          ? { label: t('auth.requestNewLink'), onPress: () => navigation.replace('SignUp') }
          : { label: t('auth.saveAndSignIn') }
      }
    >
      {isTokenInvalid && <Notice tone="red" message={t('errors.token_invalid')} />}
      <SectionCard>
        <FormPasswordField
          autoFocus
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
          autoComplete="new-password"
          {...getSubmitKeyProps(form.submit)}
        />
      </SectionCard>
      {Platform.OS === 'web' && !isTokenInvalid && (
        <Button
          compact
          variant="text"
          icon="phone-portrait-outline"
          label={t('auth.openInApp')}
          onPress={() => openURL(`${LINK_PREFIX}${SET_PASSWORD_PATH}?token=${encodeURIComponent(token)}`)}
        />
      )}
    </FormScreen>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionCard } from '@/components/Card';
import { FormTextField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { IconDisc } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { EmptyState } from '@/components/states/EmptyState';
import { useLocale } from '@/context/LocaleContext';
import { useRuntime } from '@/context/RuntimeContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { isolateLtr } from '@/services/format';
import { routes } from '@midmak/domain/contract/routes';
import type { ScreenProps } from '../navigation/routes';
import { EMAIL_INPUT } from './emailInput';

const schema = routes.signUp.input.pick({ email: true });

/** Creating an account and resetting a password both mail a link. */
export function RequestLinkScreen({ route }: ScreenProps<'SignUp' | 'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const { http } = useRuntime();
  const { language } = useLocale();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useAppForm({
    draftKey: route.name,
    schema,
    defaultValues: { email: route.params?.email ?? '' },
    async onSubmit({ email }) {
      await http.callRoute(route.name === 'SignUp' ? 'signUp' : 'requestPasswordReset', { email, language });
      return email;
    },
    onSuccess: setRecipient,
  });
  const title = t(`auth.${route.name}.title`);

  if (recipient) {
    return (
      <Screen title={title}>
        <ScrollBody>
          <EmptyState
            icon="mail-unread-outline"
            tone="green"
            title={t('auth.checkMail')}
            message={t(`auth.${route.name}.sent`, { email: isolateLtr(recipient) })}
          >
            <Button compact variant="secondary" label={t('auth.noMail')} onPress={() => setRecipient(null)} />
          </EmptyState>
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <FormScreen title={title} form={form} submitButton={{ label: t('auth.sendLink') }}>
      <Column gap={12} align="center">
        <IconDisc name={route.name === 'SignUp' ? 'storefront-outline' : 'key-outline'} size={72} />
        <AppText color="secondary" align="center">
          {t(`auth.${route.name}.explanation`)}
        </AppText>
      </Column>
      <SectionCard>
        <FormTextField
          autoFocus
          {...EMAIL_INPUT}
          control={form.control}
          name="email"
          label={t('auth.email')}
          enterKeyHint="send"
          onSubmitEditing={form.submit}
        />
      </SectionCard>
    </FormScreen>
  );
}

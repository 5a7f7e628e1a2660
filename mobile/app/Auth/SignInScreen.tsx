import { Image } from 'expo-image';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SectionCard } from '@/components/Card';
import { FormPasswordField, FormTextField } from '@/components/form/FormFields';
import { getNextKeyProps } from '@/components/form/returnKey';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { GUTTER, MAX_HEADER_TEXT_SCALE, SECTION_GAP } from '@/constants/theme';
import { useLocale } from '@/context/LocaleContext';
import { useRuntime } from '@/context/RuntimeContext';
import { useObservable } from '@/context/useObservable';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useFocusedInputScroll } from '@/hooks/useKeyboard';
import { hasErrorCode } from '@/services/api/errors';
import { createFieldError } from '@midmak/domain/contract/errors';
import { routes } from '@midmak/domain/contract/routes';
import type { ScreenProps } from '../navigation/routes';
import { EMAIL_INPUT } from './emailInput';

const schema = routes.signIn.input.pick({ email: true, password: true });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { auth, savePreferences } = useRuntime();
  const hasExpired = useObservable(auth.hasExpired);
  const otherLanguage = useLocale().language === 'ar' ? 'en' : 'ar';
  const scrollView = useRef<ScrollView>(null);
  useFocusedInputScroll(() => scrollView.current);
  const form = useAppForm({
    draftKey: 'signIn',
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: (credentials) =>
      auth.signIn('signIn', credentials).catch((error: unknown) => {
        throw hasErrorCode(error, 'invalid_credentials')
          ? createFieldError('password', 'invalid_credentials')
          : error;
      }),
  });
  const openWithEmail = (screen: 'SignUp' | 'ForgotPassword'): void =>
    navigation.navigate(screen, { email: form.getValues('email') || undefined });

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Row justify="flex-end">
          <Button
            compact
            variant="text"
            icon="language-outline"
            label={t(`languages.${otherLanguage}`)}
            onPress={() => savePreferences({ language: otherLanguage })}
          />
        </Row>
        <Column gap={SECTION_GAP}>
          <Column align="center">
            <Image
              source={require('@/assets/images/mark.png')}
              accessibilityLabel={t('auth.logo')}
              style={styles.mark}
            />
            <AppText variant="display" role="heading">
              {t('common.appName')}
            </AppText>
            <AppText color="secondary" align="center">
              {t('auth.tagline')}
            </AppText>
          </Column>
          {hasExpired && <Notice tone="amber" message={t('auth.sessionExpired')} />}
          <SectionCard>
            <FormTextField
              {...EMAIL_INPUT}
              control={form.control}
              name="email"
              label={t('auth.email')}
              {...getNextKeyProps(form.setFocus, 'password')}
            />
            <FormPasswordField
              control={form.control}
              name="password"
              label={t('auth.password')}
              enterKeyHint="go"
              onSubmitEditing={form.submit}
            />
            <Column gap={4}>
              <Button label={t('auth.signIn')} onPress={form.submit} isPending={form.isPending} />
              <Button
                compact
                variant="text"
                label={t('auth.forgotPassword')}
                onPress={() => openWithEmail('ForgotPassword')}
              />
            </Column>
          </SectionCard>
        </Column>
        <Row wrap gap={0} justify="center">
          <AppText color="secondary" maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}>
            {t('auth.noAccount')}
          </AppText>
          <Button
            compact
            variant="text"
            label={t('auth.SignUp.title')}
            onPress={() => openWithEmail('SignUp')}
          />
        </Row>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: 8, padding: GUTTER },
  mark: { width: 80, height: 80 },
});

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/form/FormScreen';
import { Row } from '@/components/Layout';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { refreshAccount, useStoreWrite } from '@/hooks/queries/account';
import { storeInput } from '@midmak/domain/contract/stores';
import { DEFAULT_CURRENCY, planStoreSave } from '@midmak/domain/rules/stores';
import type { ScreenProps } from '../navigation/routes';
import { StoreFields } from './components/StoreFields';
import { useSignOut } from './useSignOut';

export function StoreSetupScreen({ navigation }: ScreenProps<'StoreSetup'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const createStore = useStoreWrite('createStore');
  const signOut = useSignOut();
  const form = useAppForm({
    draftKey: 'storeSetup',
    schema: storeInput,
    defaultValues: { name: '', crNumber: '', city: '', currency: DEFAULT_CURRENCY },
    onSubmit: (input) => createStore(planStoreSave(null, input)),
  });

  // The store may exist already: made on another phone, or by a request whose response was lost.
  useEffect(() => {
    if (!form.isPending) refreshAccount(session);
  }, [session, form.isPending]);

  return (
    <FormScreen title={t('store.setupTitle')} form={form} submitButton={{ label: t('store.create') }}>
      <AppText color="secondary">{t('store.setupExplanation')}</AppText>
      <StoreFields form={form} />
      <Row wrap justify="center">
        <Button compact variant="text" label={t('more.signOut')} onPress={signOut.run} />
        <Button
          compact
          variant="text"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </FormScreen>
  );
}

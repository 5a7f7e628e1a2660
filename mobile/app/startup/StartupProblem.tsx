import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { EmptyState } from '@/components/states/EmptyState';
import { useAction } from '@/hooks/useAction';
import { AppFrame } from './AppFrame';
import type { StartupFailure } from './useStartup';

interface StartupProblemProps {
  status: StartupFailure;
  onRetry: () => Promise<void>;
}

function BilingualMessage({ status, onRetry }: StartupProblemProps): ReactNode {
  const { t, i18n } = useTranslation();
  const retry = useAction(onRetry);
  const lng = i18n.language === 'ar' ? 'en' : 'ar';
  return (
    <Column grow justify="center">
      <EmptyState
        icon={status === 'failed' ? 'alert-circle-outline' : 'browsers-outline'}
        title={t(`startup.${status}.title`)}
        message={t(`startup.${status}.message`)}
      >
        <AppText color="secondary" align="center" direction="auto">
          {t(`startup.${status}.title`, { lng })}
        </AppText>
        <Button
          label={`${t(`startup.${status}.action`)} · ${t(`startup.${status}.action`, { lng })}`}
          onPress={retry.run}
          isPending={retry.isPending}
        />
      </EmptyState>
    </Column>
  );
}

/** The saved language is in the database that did not open, so the device's language leads and the other follows. */
export function StartupProblem(props: StartupProblemProps): ReactNode {
  return (
    <AppFrame language={getLocales()[0].languageCode === 'en' ? 'en' : 'ar'} appearance="navy">
      <BilingualMessage {...props} />
    </AppFrame>
  );
}

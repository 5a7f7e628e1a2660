import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '@/services/errorText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { Column } from '../Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Column gap={16} align="center" style={styles.state}>
      <Icon name={icon} size={64} color="secondary" />
      <Column gap={4}>
        <AppText variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-offline-outline" title={t('common.loadFailed')} message={describeError(t, error)}>
      <Button compact variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

export function NoResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-outline" title={t('common.noResults')} message={t('common.noResultsHint')} />
  );
}

const styles = StyleSheet.create({ state: { paddingHorizontal: 24, paddingVertical: 40 } });

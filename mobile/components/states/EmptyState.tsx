import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { describeError } from '@/services/errorText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconDisc, type IconName } from '../Icon';
import { Column } from '../Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

/** `children` are the buttons that say what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  return (
    <Column gap={16} align="center" style={styles.state}>
      <IconDisc name={icon} tone={tone} size={88} />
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

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => Promise<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(onRetry);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="red"
      title={t('common.loadFailed')}
      message={describeError(t, error)}
    >
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        isPending={retry.isPending}
        onPress={retry.run}
      />
    </EmptyState>
  );
}

export function NoResults({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="grey"
      title={t('common.noResults')}
      message={t('common.noResultsHint')}
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ state: { paddingHorizontal: 24, paddingVertical: 28 } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type ViewProps } from 'react-native';
import { useAppearance } from '@/context/AppearanceContext';
import { useAction } from '@/hooks/useAction';
import { IconButton } from '../IconButton';

interface RefreshProps {
  onRefresh: () => Promise<unknown>;
}

/** On Android a scroll view passes itself and its style to its refresh control, so the props are forwarded. */
export function PullToRefresh({ onRefresh, ...props }: RefreshProps & ViewProps): ReactNode {
  const { colors } = useAppearance();
  const { run, isPending } = useAction(onRefresh);
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={run}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}

export function RefreshButton({ onRefresh }: RefreshProps): ReactNode {
  const { t } = useTranslation();
  const { run, isPending } = useAction(onRefresh);
  return <IconButton icon="refresh" label={t('common.refresh')} onPress={run} isPending={isPending} />;
}

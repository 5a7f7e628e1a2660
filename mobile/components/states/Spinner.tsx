import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '@/context/AppearanceContext';

/** The platform's indicator. Paper's renders on the JavaScript thread for every frame in a browser. */
export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />;
}

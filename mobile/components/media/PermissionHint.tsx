import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { Notice } from '../Notice';

export type MediaPermission = 'camera' | 'library';

export function PermissionHint({ permission }: { permission: MediaPermission }): ReactNode {
  const { t } = useTranslation();
  const hint = t(`media.denied.${permission}`);
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web')
    return <Notice tone="amber" message={`${hint} ${t('media.browserSettingsHint')}`} />;
  return (
    <>
      <Notice tone="amber" message={hint} />
      <Button
        compact
        variant="secondary"
        icon="settings-outline"
        label={t('media.openSettings')}
        onPress={openSettings}
      />
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { PlaceholderScreen, Screen } from '@/components/screen/Screen';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { SwitchRow } from '@/components/SwitchRow';
import { useRuntime } from '@/context/RuntimeContext';
import { useNotificationSettings, useSaveNotificationSettings } from '@/hooks/queries/notifications';
import { useAction } from '@/hooks/useAction';
import { NOTIFICATION_KINDS, type NotificationKind } from '@midmak/domain/contract/notifications';
import { KIND_ICONS } from './useNotificationText';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useRuntime().services;
  const settings = useNotificationSettings();
  const saveSettings = useSaveNotificationSettings();
  /** Shown while the request is in flight, so that a switch moves at once. */
  const [savingKinds, setSavingKinds] = useState<NotificationKind[] | null>(null);
  const save = useAction((kinds: NotificationKind[]) => {
    setSavingKinds(kinds);
    return saveSettings({ mutedKinds: kinds }).finally(() => setSavingKinds(null));
  });
  if (!settings.data) return <PlaceholderScreen title={t('notifications.settings')} resource={settings} />;
  const mutedKinds = savingKinds ?? settings.data.mutedKinds;

  return (
    <Screen title={t('notifications.settings')}>
      <ScrollBody>
        <Section icon="notifications" title={t('notifications.notifyMe')} gap={0}>
          {NOTIFICATION_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              {...KIND_ICONS[kind]}
              title={t(`notifications.kind.${kind}`)}
              value={!mutedKinds.includes(kind)}
              disabled={save.isPending}
              onChange={(isOn) =>
                save.run(isOn ? mutedKinds.filter((other) => other !== kind) : [...mutedKinds, kind])
              }
            />
          ))}
        </Section>
        {!pushGateway && <Notice message={t('notifications.onlyWhileOpen')} />}
      </ScrollBody>
    </Screen>
  );
}

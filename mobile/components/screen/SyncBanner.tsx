import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useIsOnline } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import { useSelectedValue } from '@/context/useObservable';
import { useFormatter } from '@/hooks/useFormatter';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Says that the app is offline or that an edit was rejected, and opens the queue if there is one. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { fills } = useAppearance();
  const { formatRecentTime } = useFormatter();
  const navigation = useNavigation();
  const isQueueScreen = useRoute().name === 'SyncQueue';
  const isOnline = useIsOnline();
  const { feed, outbox } = useSession();
  const syncedAt = useSelectedValue(feed.state, (state) => (isOnline ? null : state?.syncedAt));
  const count = useSelectedValue(outbox.entries, (entries) =>
    isQueueScreen ? 0 : entries.filter((entry) => entry.error || !isOnline).length,
  );
  if (isOnline && count === 0) return null;

  const tone = isOnline ? 'red' : 'amber';
  const offlineText = syncedAt
    ? t('sync.offlineSince', { time: formatRecentTime(syncedAt) })
    : t('sync.offline');
  const style = [styles.banner, { backgroundColor: fills[tone] }];
  const message = (
    <>
      <Icon name={isOnline ? 'alert-circle' : 'cloud-offline'} size={16} color={tone} />
      <AppText variant="captionStrong" color={tone} grow>
        {isOnline ? t('sync.failedCount', { count }) : offlineText}
      </AppText>
    </>
  );

  if (count === 0)
    return (
      <View style={style} aria-live="polite">
        {message}
      </View>
    );
  return (
    <Touchable style={style} onPress={() => navigation.navigate('SyncQueue')}>
      {message}
      {!isOnline && (
        <AppText variant="captionStrong" color={tone}>
          {t('sync.editCount', { count })}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});

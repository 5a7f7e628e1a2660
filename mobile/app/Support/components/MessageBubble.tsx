import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ZoomablePhoto } from '@/components/media/ZoomablePhoto';
import { RADIUS } from '@/constants/theme';
import { useAppearance } from '@/context/AppearanceContext';
import { useSession } from '@/context/SessionContext';
import { useSignedUrl } from '@/hooks/queries/files';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useFormatter';
import { openRemoteFile } from '@/services/device/documents';
import { isolateText } from '@/services/format';
import type { Attachment, TicketMessage } from '@midmak/domain/contract/tickets';

function ImageAttachment({ id }: Attachment): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <ZoomablePhoto uri={useSignedUrl(id)} label={t('support.photo')} size={120} />
    </View>
  );
}

function FileAttachment({ id, fileName }: Attachment): ReactNode {
  const { api } = useSession();
  const open = useAction(async () => openRemoteFile((await api.callRoute('getUpload', { id })).url));
  return (
    <Button
      compact
      variant="secondary"
      icon="document-text-outline"
      label={isolateText(fileName)}
      isPending={open.isPending}
      onPress={open.run}
    />
  );
}

export function MessageBubble({ message }: { message: TicketMessage }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { formatRecentTime } = useFormatter();
  const isOwn = message.authorRole === 'seller';

  return (
    <Column gap={4} align={isOwn ? 'flex-end' : 'flex-start'}>
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.agentBubble,
          { backgroundColor: isOwn ? colors.accent : colors.card },
        ]}
      >
        <AppText selectable direction="auto" align="auto" color={isOwn ? 'onAccent' : 'text'}>
          {message.body}
        </AppText>
      </View>
      {message.attachments.map((attachment) =>
        attachment.contentType.startsWith('image/') ? (
          <ImageAttachment key={attachment.id} {...attachment} />
        ) : (
          <FileAttachment key={attachment.id} {...attachment} />
        ),
      )}
      <AppText
        variant="caption"
        color="secondary"
      >{`${t(`support.author.${message.authorRole}`)} · ${formatRecentTime(message.at)}`}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.chip },
  ownBubble: { borderTopEndRadius: 4 },
  agentBubble: { borderTopStartRadius: 4 },
});

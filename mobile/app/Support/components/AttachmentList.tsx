import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import { Photo } from '@/components/media/Photo';
import { useLocalFileUri } from '@/hooks/queries/files';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { Attachment } from '@midmak/domain/contract/tickets';

function AttachmentRow({
  attachment,
  onRemove,
}: {
  attachment: Attachment;
  onRemove: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const uri = useLocalFileUri(attachment.id);
  const isImage = attachment.contentType.startsWith('image/');
  const name = isImage ? t('support.photo') : attachment.fileName;
  return (
    <Row gap={12}>
      {isImage ? <Photo uri={uri} size={40} /> : <IconDisc name="document-text-outline" />}
      <AppText grow direction="auto" numberOfLines={1}>
        {name}
      </AppText>
      <IconButton
        variant="muted"
        icon="close"
        label={t('support.removeAttachment', { name })}
        onPress={onRemove}
      />
    </Row>
  );
}

interface AttachmentListProps {
  attachments: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  isPicking: boolean;
  onPickingEnd: () => void;
}

/** The files of a message that is not sent yet, and the sheet that adds more. */
export function AttachmentList({
  attachments,
  onChange,
  isPicking,
  onPickingEnd,
}: AttachmentListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          onRemove={() => onChange(attachments.filter(({ id }) => id !== attachment.id))}
        />
      ))}
      {isPicking && (
        <FileSourceSheet
          allowsPdf
          title={t('support.attach')}
          maxCount={LIMITS.ticketAttachments - attachments.length}
          onAdd={(files) => onChange([...attachments, ...files])}
          onClose={onPickingEnd}
        />
      )}
    </>
  );
}

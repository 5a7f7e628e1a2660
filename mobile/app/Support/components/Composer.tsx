import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '@/components/form/FormFields';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { RADIUS } from '@/constants/theme';
import { useSession } from '@/context/SessionContext';
import { useAppForm, type AppForm } from '@/hooks/form/useAppForm';
import { useLeaveGuard } from '@/hooks/form/useLeaveGuard';
import { useTicketWrite } from '@/hooks/queries/tickets';
import { useFormatter } from '@/hooks/useFormatter';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { Ticket } from '@midmak/domain/contract/tickets';
import { getReopenDeadline } from '@midmak/domain/rules/tickets';
import {
  EMPTY_MESSAGE,
  getReplyDraftKey,
  messageSchema,
  sendWithAttachments,
  type MessageValues,
} from '../messageForm';
import { AttachmentList } from './AttachmentList';

export function Composer({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { localFiles } = useSession();
  const addMessage = useTicketWrite('addTicketMessage');
  const [isPicking, setIsPicking] = useState(false);
  const form: AppForm<MessageValues, MessageValues> = useAppForm({
    draftKey: getReplyDraftKey(ticket.id),
    schema: messageSchema,
    defaultValues: EMPTY_MESSAGE,
    onSubmit: ({ body, attachments }) =>
      sendWithAttachments(localFiles, attachments, (attachmentIds) =>
        addMessage({ id: ticket.id, body, attachmentIds }),
      ),
    onSuccess: () => form.markSaved(EMPTY_MESSAGE),
  });
  const { value: attachments, onChange: setAttachments } = useController({
    control: form.control,
    name: 'attachments',
  }).field;
  useLeaveGuard(form);

  return (
    <>
      {ticket.resolvedAt && (
        <Notice
          tone="green"
          message={t('support.resolvedHint', { time: formatDateTime(getReopenDeadline(ticket.resolvedAt)) })}
        />
      )}
      <AttachmentList
        attachments={attachments}
        onChange={setAttachments}
        isPicking={isPicking}
        onPickingEnd={() => setIsPicking(false)}
      />
      <Row gap={4}>
        <IconButton
          icon="attach"
          label={t('support.attach')}
          disabled={form.isPending || attachments.length >= LIMITS.ticketAttachments}
          onPress={() => setIsPicking(true)}
        />
        <FormTextField
          grow
          multiline
          isLabelHidden
          control={form.control}
          name="body"
          label={t('support.reply')}
          placeholder={t('support.reply')}
          boxStyle={styles.pill}
        />
        <IconButton
          variant="solid"
          icon="send"
          label={t('support.send')}
          isPending={form.isPending}
          onPress={form.submit}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ pill: { borderRadius: RADIUS.sheet, paddingHorizontal: 16 } });

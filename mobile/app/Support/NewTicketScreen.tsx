import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { FormPicker, FormTextField } from '@/components/form/FormFields';
import { FormScreen } from '@/components/form/FormScreen';
import { getNextKeyProps } from '@/components/form/returnKey';
import { PlaceholderScreen } from '@/components/screen/Screen';
import { useSession } from '@/context/SessionContext';
import { useAppForm } from '@/hooks/form/useAppForm';
import { useTicket, useTicketWrite } from '@/hooks/queries/tickets';
import { showSuccess } from '@/services/feedback';
import { LIMITS } from '@midmak/domain/contract/limits';
import { routes } from '@midmak/domain/contract/routes';
import { TICKET_CATEGORIES, type Ticket } from '@midmak/domain/contract/tickets';
import type { ScreenProps } from '../navigation/routes';
import { AttachmentList } from './components/AttachmentList';
import { OrderLinkField } from './components/OrderLinkField';
import { EMPTY_MESSAGE, getReplyDraftKey, messageSchema, sendWithAttachments } from './messageForm';

const schema = routes.createTicket.input.omit({ attachmentIds: true }).extend(messageSchema.shape);

interface TicketFormProps extends Pick<Ticket, 'subject' | 'category' | 'orderId'> {
  draftKey: string;
}

function TicketForm({ draftKey, subject, category, orderId }: TicketFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localFiles } = useSession();
  const createTicket = useTicketWrite('createTicket');
  const [isPicking, setIsPicking] = useState(false);
  const form = useAppForm({
    draftKey,
    schema,
    defaultValues: { subject, category, orderId, ...EMPTY_MESSAGE },
    onSubmit: ({ attachments, ...fields }) =>
      sendWithAttachments(localFiles, attachments, (attachmentIds) =>
        createTicket({ ...fields, attachmentIds }),
      ),
    onSuccess(ticket) {
      showSuccess(t('support.created'));
      if (navigation.isFocused())
        navigation.dispatch(StackActions.replace('TicketThread', { ticketId: ticket.id }));
    },
  });
  const { control } = form;
  const { value: linkedOrderId, onChange: setLinkedOrderId } = useController({
    control,
    name: 'orderId',
  }).field;
  const { value: attachments, onChange: setAttachments } = useController({
    control,
    name: 'attachments',
  }).field;

  return (
    <FormScreen title={t('support.newTicket')} form={form} submitButton={{ label: t('support.send') }}>
      <Section icon="chatbubbles" title={t('support.details')}>
        <FormPicker
          control={control}
          name="category"
          label={t('support.categoryLabel')}
          options={TICKET_CATEGORIES.map((value) => ({ value, label: t(`support.category.${value}`) }))}
        />
        <FormTextField
          control={control}
          name="subject"
          label={t('support.subject')}
          lengthLimit={LIMITS.nameLength}
          {...getNextKeyProps(form.setFocus, 'body')}
        />
        <FormTextField
          multiline
          minLineCount={4}
          control={control}
          name="body"
          label={t('support.message')}
          placeholder={t('support.messageHint')}
        />
        <OrderLinkField orderId={linkedOrderId} onChange={setLinkedOrderId} />
      </Section>
      <Section icon="attach" title={t('support.attachments')} gap={12}>
        <AppText variant="caption" color="secondary">
          {t('support.attachmentHint')}
        </AppText>
        <AttachmentList
          attachments={attachments}
          onChange={setAttachments}
          isPicking={isPicking}
          onPickingEnd={() => setIsPicking(false)}
        />
        {attachments.length < LIMITS.ticketAttachments && (
          <Button
            compact
            variant="secondary"
            icon="add"
            label={t('support.attach')}
            onPress={() => setIsPicking(true)}
          />
        )}
      </Section>
    </FormScreen>
  );
}

/** Shares the draft of the closed ticket's reply, so that what she typed there is already filled in. */
function FollowUpForm({ closedTicketId }: { closedTicketId: string }): ReactNode {
  const { t } = useTranslation();
  const ticket = useTicket(closedTicketId);
  if (!ticket.data) return <PlaceholderScreen title={t('support.newTicket')} resource={ticket} />;
  return <TicketForm {...ticket.data} draftKey={getReplyDraftKey(closedTicketId)} />;
}

export function NewTicketScreen({ route }: ScreenProps<'NewTicket'>): ReactNode {
  const { orderId = null, closedTicketId } = route.params ?? {};
  if (closedTicketId) return <FollowUpForm closedTicketId={closedTicketId} />;
  return (
    <TicketForm
      draftKey={`newTicket:${orderId}`}
      subject=""
      category={orderId ? 'order' : 'other'}
      orderId={orderId}
    />
  );
}

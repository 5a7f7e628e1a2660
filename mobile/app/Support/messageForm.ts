import { z } from 'zod';
import type { LocalFiles } from '@/services/offline/localFiles';
import { routes } from '@midmak/domain/contract/routes';
import type { Attachment } from '@midmak/domain/contract/tickets';

export const messageSchema = z.object({
  body: routes.addTicketMessage.input.shape.body,
  attachments: z.array(z.custom<Attachment>()),
});
export type MessageValues = z.output<typeof messageSchema>;

export const EMPTY_MESSAGE: MessageValues = { body: '', attachments: [] };

export function getReplyDraftKey(ticketId: string): string {
  return `ticketReply:${ticketId}`;
}

/** Uploads the attachments, then calls `send` with their ids. */
export function sendWithAttachments<Result>(
  localFiles: LocalFiles,
  attachments: Attachment[],
  send: (attachmentIds: string[]) => Promise<Result>,
): Promise<Result> {
  return localFiles.sendWithUploads(attachments, async () =>
    send(await localFiles.uploadFiles(attachments, 'ticket')),
  );
}

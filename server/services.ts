import type { Readable } from 'node:stream';
import type { Logger } from 'winston';
import type { Language } from '@midmak/domain/contract/accounts';
import type { Device, Notification } from '@midmak/domain/contract/notifications';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface FileStream {
  stream: Readable;
  size: number;
}

export interface FileStore {
  /** Resolves once the whole file is durable. */
  writeFile(key: string, content: Uint8Array): Promise<void>;
  /** Resolves with null for an unknown key. */
  readFile(key: string): Promise<FileStream | null>;
  deleteFile(key: string): Promise<void>;
}

interface PushSender {
  sendPush(device: Device, notification: Notification, language: Language): Promise<void>;
}

/** What an entry point passes to the server. */
export interface Services {
  /** Returns the current time as an ISO string in UTC. */
  getNow: () => string;
  mailer: Mailer;
  fileStore: FileStore;
  logger: Logger;
  pushSender?: PushSender;
}

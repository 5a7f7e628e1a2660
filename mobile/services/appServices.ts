import type { Tokens } from '@midmak/domain/contract/accounts';
import type { SqliteDriver } from './database/localDatabase';
import type { PushGateway } from './pushGateway';

export interface TokenStore {
  /** The refresh token travels as a cookie, and never reaches this store. */
  usesCookie: boolean;
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** Persistent storage for photos and attachments that are not uploaded yet. */
export interface FileStore {
  saveFile(fileId: string, sourceUri: string): Promise<void>;
  /** Resolves with null for a missing file. */
  getFileUri(fileId: string): Promise<string | null>;
  deleteFilesExcept(fileIds: ReadonlySet<string>): Promise<void>;
  /** The value for a FormData part, from the address of any local file. */
  createUploadPart(uri: string, fileName: string): Promise<Blob>;
}

/** What an entry point passes to the app. */
export interface AppServices {
  /** With no trailing slash. */
  apiUrl: string;
  createId(): string;
  /** Resolves with null while another browser tab holds the database, unless told to take it over. */
  openDatabase(options: { takeOver: boolean }): Promise<SqliteDriver | null>;
  tokenStore: TokenStore;
  fileStore: FileStore;
  pushGateway?: PushGateway;
}

import type { FileOutput } from '@midmak/domain/contract/route';
import type { ParsedInput, RouteName, RouteOutput, Routes } from '@midmak/domain/contract/routes';
import type { FileStream } from '../services';

export interface UserCaller {
  userId: string;
  sessionId: string;
  storeId: string | null;
}

interface CallersByAccess {
  public: null;
  platform: null;
  user: UserCaller;
  store: UserCaller & { storeId: string };
}

export interface UploadedFile {
  name: string;
  content: Buffer;
}

export interface RefreshCookie {
  read(): string | undefined;
  write(refreshToken: string, maxAgeDays: number): void;
  clear(): void;
}

export interface ApiRequest<Name extends RouteName = RouteName> {
  routeName: Name;
  input: ParsedInput<Name>;
  caller: CallersByAccess[Routes[Name]['access']];
  file: Name extends unknown
    ? Routes[Name] extends { maxFileBytes: number }
      ? UploadedFile
      : undefined
    : never;
  idempotencyKey: string | undefined;
  clientIp: string;
  refreshCookie: RefreshCookie;
}

export interface FileResponse extends Omit<FileOutput, 'content'> {
  content: Uint8Array | FileStream;
}

type HandlerOutput<Name extends RouteName> =
  RouteOutput<Name> extends FileOutput ? FileResponse : RouteOutput<Name>;

export type Handler<Context, Name extends RouteName> = (
  context: Context,
  request: ApiRequest<Name>,
) => HandlerOutput<Name> | Promise<HandlerOutput<Name>>;

export type Handlers<Context> = { [Name in RouteName]: Handler<Context, Name> };

/** An implementation of the route table. A route with no handler answers 404. */
export interface Backend<Context> {
  context: Context;
  handlers: Partial<Handlers<Context>>;
  /** Rejects with the error `unauthorized` unless the access token is valid. */
  authenticateUser(context: Context, accessToken: string): Promise<UserCaller>;
}

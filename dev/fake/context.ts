import type { Language, User } from '@midmak/domain/contract/accounts';
import type { LedgerEntry } from '@midmak/domain/contract/finance';
import type { Device, Notification, NotificationKind } from '@midmak/domain/contract/notifications';
import type { OrderDetail } from '@midmak/domain/contract/orders';
import type { Product } from '@midmak/domain/contract/products';
import type { Review } from '@midmak/domain/contract/reviews';
import type { StockMovement } from '@midmak/domain/contract/stock';
import type { Store } from '@midmak/domain/contract/stores';
import type { Attachment, TicketDetail } from '@midmak/domain/contract/tickets';
import type { UploadPurpose } from '@midmak/domain/contract/uploads';
import type { Warehouse } from '@midmak/domain/contract/warehouses';
import type { BankAccount, Withdrawal } from '@midmak/domain/contract/withdrawals';
import type { LiveUpdates } from '@midmak/server/context';
import type { HttpSettings } from '@midmak/server/http/expressApp';
import type { Handlers } from '@midmak/server/http/handlers';
import type { TokenSource } from '@midmak/server/modules/accounts/refreshTokens';
import type { EncodedUpload } from '@midmak/server/modules/uploads/encoding';
import type { Services } from '@midmak/server/services';
import type { Settings } from '@midmak/server/settings';
import { Table } from './table';

export type UserRow = User & { passwordHash: string | null };
export type SessionRow = TokenSource & { userId: string; device?: Device };
export type UploadRow = Attachment & EncodedUpload & { storeId: string; purpose: UploadPurpose };

/** All data of the fake. Records are kept in the form in which the API answers with them. */
export class FakeDatabase {
  /** One counter for all stores, raised by each write. */
  revision = 0;
  /** By record id: the write that last changed a product or a warehouse, or that marked a review read. */
  readonly revisions = new Map<string, number>();
  readonly writeKeys = new Table<{ id: string; inputHash: string; recordId: string }>();

  readonly users = new Table<UserRow>();
  readonly sessions = new Table<SessionRow>();
  readonly passwordTokens = new Table<{ id: string; email: string; language: Language; expiresAt: string }>();

  readonly stores = new Table<Store>();
  readonly bankAccountsByStore = new Map<string, BankAccount>();
  readonly mutedKindsByStore = new Map<string, NotificationKind[]>();
  readonly uploads = new Table<UploadRow>();
  readonly warehouses = new Table<Warehouse>();
  readonly products = new Table<Product>();
  readonly movements = new Table<StockMovement & { storeId: string }>();
  readonly orders = new Table<OrderDetail>();
  readonly ledgerEntries = new Table<LedgerEntry>();
  readonly withdrawals = new Table<Withdrawal>();
  readonly reviews = new Table<Review>();
  readonly tickets = new Table<TicketDetail>();
  readonly notifications = new Table<Notification & { storeId: string; sequence: number }>();
}

export type FakeSettings = HttpSettings & Pick<Settings, 'authSecret'>;

/** Uploads stay in memory, so the fake needs no file store. */
export type FakeServices = Omit<Services, 'fileStore'>;

export interface FakeContext extends FakeServices {
  settings: FakeSettings;
  apiUrl: string;
  testUserEmail: string;
  db: FakeDatabase;
  live: LiveUpdates;
}

export type FakeHandlers = Partial<Handlers<FakeContext>>;

import type { Notification } from '@midmak/domain/contract/notifications';
import type { Store } from '@midmak/domain/contract/stores';
import { parseAmount } from '@midmak/domain/rules/numbers';
import type { ApiClient } from '@midmak/server/client/apiClient';
import type { Html } from './html';

/** Returns a field of the submitted form or the query, or '' if there is none. */
export type GetField = (name: string) => string;

export interface SectionContext {
  platform: ApiClient;
  store: Store;
  getField: GetField;
  /** Resolves with the number of the user's devices that are connected. */
  sendNotification(userId: string, notification: Notification): Promise<number>;
}

/** A tab of the page that works on one store. */
export interface Section {
  title: string;
  renderContent(context: SectionContext): Promise<Html>;
  /** Resolves with the confirmation to show. */
  submitForm(context: SectionContext): Promise<string>;
}

/** A refusal of the page's own. Like an ApiError, it is shown above the form, which keeps its input. */
export class FormError extends Error {}

export function requireAmount(text: string, fieldLabel: string): string {
  const result = parseAmount(text);
  if (!result.ok) throw new FormError(`${fieldLabel}: "${text}" is not an amount such as 50.00.`);
  return result.value;
}

export function getPageInput({ store, getField }: SectionContext): { storeId: string; cursor?: string } {
  return { storeId: store.id, cursor: getField('cursor') || undefined };
}

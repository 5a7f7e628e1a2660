import express, { type Express, type Request } from 'express';
import { ApiError } from '@midmak/domain/contract/errors';
import { LIMITS } from '@midmak/domain/contract/limits';
import type { Store } from '@midmak/domain/contract/stores';
import { createApiClient } from '@midmak/server/client/apiClient';
import type { Mail } from '@midmak/server/services';
import type { Settings } from '@midmak/server/settings';
import { createAssetRouter } from './assets';
import { buildLink, formatCode } from './components';
import { html, type Html } from './html';
import { renderLayout, type Tab } from './layout';
import { FormError, type GetField, type Section, type SectionContext } from './section';
import { renderMailbox } from './sections/mailbox';
import { newOrderSection } from './sections/newOrder';
import { notificationSection } from './sections/notification';
import { ordersSection } from './sections/orders';
import { reviewsSection } from './sections/reviews';
import { ticketsSection } from './sections/tickets';
import { withdrawalsSection } from './sections/withdrawals';
import { createSecurityHeaders, requireLocalRequest } from './security';

const SECTIONS: Record<string, Section> = {
  '/': newOrderSection,
  '/orders': ordersSection,
  '/reviews': reviewsSection,
  '/tickets': ticketsSection,
  '/withdrawals': withdrawalsSection,
  '/notification': notificationSection,
};
const MAILBOX_TAB: Tab = { path: '/mailbox', title: 'Mailbox' };
const TABS = [...Object.entries(SECTIONS).map(([path, { title }]) => ({ path, title })), MAILBOX_TAB];

const NO_STORE_CONTENT = html`<p class="card empty">There is no store yet. Set one up in the app.</p>`;

interface MarketplaceOptions extends Pick<SectionContext, 'sendNotification'> {
  apiUrl: string;
  settings: Pick<Settings, 'platformApiKey' | 'publicUrl'>;
  mails: readonly Mail[];
}

function createFieldGetter(request: Request): GetField {
  const fields: Record<string, unknown> = { ...request.query, ...request.body };
  return (name) => String(fields[name] ?? '');
}

/** Rethrows any error that is not a refusal. */
function describeRefusal(error: unknown): string {
  if (error instanceof ApiError || error instanceof FormError) return formatCode(error.message);
  throw error;
}

function renderRefusal(error: unknown): Html {
  return html`<p class="card empty">${describeRefusal(error)}</p>`;
}

/** A page that acts as the marketplace. It reads and changes stores through `/platform` alone. */
export function createMarketplaceApp({
  apiUrl,
  settings,
  mails,
  sendNotification,
}: MarketplaceOptions): Express {
  const platform = createApiClient(apiUrl, settings.platformApiKey);

  /** Oldest first, so that the default store does not change when one is added. */
  async function listStores(): Promise<Store[]> {
    const { items } = await platform.callRoute('listPlatformStores', {
      status: 'open',
      limit: LIMITS.pageSize,
    });
    return items.toReversed();
  }

  async function renderPage(currentPath: string, getField: GetField, errorMessage?: string): Promise<string> {
    const stores = await listStores();
    const store = stores.find(({ id }) => id === getField('store')) ?? stores[0];
    const section = SECTIONS[currentPath];
    const content = section
      ? store &&
        (await section.renderContent({ platform, store, getField, sendNotification }).catch(renderRefusal))
      : renderMailbox(mails);
    const layout = { tabs: TABS, currentPath, stores, store, notice: getField('notice'), errorMessage };
    return renderLayout(layout, content ?? NO_STORE_CONTENT).markup;
  }

  /** Resolves with the query of the page to show next. */
  async function submitForm(section: Section, getField: GetField): Promise<string> {
    const storeId = getField('store');
    const store = (await listStores()).find(({ id }) => !storeId || id === storeId);
    if (!store) throw new FormError('The store no longer exists. Choose another one.');
    const notice = await section.submitForm({ platform, store, getField, sendNotification });
    return buildLink(store, { id: getField('id'), notice });
  }

  const app = express();
  app.use(requireLocalRequest, createSecurityHeaders(settings.publicUrl), express.urlencoded());
  app.use('/assets', createAssetRouter());
  app.get('/uploads/:id', async (request, response) => {
    response.redirect((await platform.callRoute('getPlatformUpload', request.params)).url);
  });
  for (const { path } of TABS) {
    app.get(path, async (request, response) =>
      response.send(await renderPage(path, createFieldGetter(request))),
    );
  }
  for (const [path, section] of Object.entries(SECTIONS)) {
    app.post(path, async (request, response) => {
      const getField = createFieldGetter(request);
      try {
        response.redirect(303, path + (await submitForm(section, getField)));
      } catch (error) {
        response.status(422).send(await renderPage(path, getField, describeRefusal(error)));
      }
    });
  }
  return app;
}

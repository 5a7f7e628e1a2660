import type { Store } from '@midmak/domain/contract/stores';
import { buildLink, renderSelect } from './components';
import { html, type Html } from './html';

export interface Tab {
  path: string;
  title: string;
}

interface LayoutOptions {
  tabs: Tab[];
  currentPath: string;
  stores: Store[];
  store: Store | undefined;
  notice: string;
  errorMessage: string | undefined;
}

function renderStoreChooser(stores: Store[], store: Store): Html {
  const options = stores.map(({ id, name }) => ({ value: id, text: name }));
  return html`<form class="inline">
    ${renderSelect('Store', 'store', store.id, options)}<button class="secondary">Switch</button>
  </form>`;
}

export function renderLayout(
  { tabs, currentPath, stores, store, notice, errorMessage }: LayoutOptions,
  content: Html,
): Html {
  const links = tabs.map(
    ({ path, title }) =>
      html`<a href="${path}${store && buildLink(store)}" aria-current="${String(path === currentPath)}"
        >${title}</a
      >`,
  );
  const message = errorMessage
    ? html`<p class="message" role="alert">${errorMessage}</p>`
    : notice && html`<p class="message" role="status">${notice}</p>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Midmak test marketplace</title>
        <link rel="icon" href="/assets/mark.png" />
        <link rel="stylesheet" href="/assets/styles.css" />
      </head>
      <body>
        <header class="row">
          <img src="/assets/mark.png" alt="" width="48" height="48" />
          <div class="grow">
            <h1>Test marketplace</h1>
            <small>Act as the buyer, the support agent and the payer.</small>
          </div>
          ${store && renderStoreChooser(stores, store)}
        </header>
        <nav>${links}</nav>
        <main class="stack">${message}${content}</main>
      </body>
    </html>`;
}

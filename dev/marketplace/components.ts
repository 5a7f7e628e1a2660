import { randomUUID } from 'node:crypto';
import type { Page } from '@midmak/domain/contract/route';
import type { Store } from '@midmak/domain/contract/stores';
import { getStoreTime } from '@midmak/domain/rules/time';
import { html, type Html, type HtmlContent } from './html';

const MONEY_FORMAT = new Intl.NumberFormat('en', { minimumFractionDigits: 2 });

export function formatMoney(amount: string, store: Store): string {
  return `${MONEY_FORMAT.format(amount as `${number}`)} ${store.currency}`;
}

export function formatTime(timestamp: string, store: Store): string {
  return getStoreTime(timestamp, store.currency).format('D MMM YYYY, HH:mm');
}

export function formatCode(code: string): string {
  return code.replaceAll('_', ' ');
}

/** A link within the current section. */
export function buildLink(store: Store, query: Record<string, string> = {}): string {
  return `?${new URLSearchParams({ store: store.id, ...query })}`;
}

export function renderBadge(status: string): Html {
  return html`<span class="badge ${status}">${formatCode(status)}</span>`;
}

export function renderInput(label: string, name: string, value: string, { isRequired = true } = {}): Html {
  return html`<label
    >${label}<input name="${name}" value="${value}" dir="auto" ${isRequired && 'required'}
  /></label>`;
}

export function renderTextArea(label: string, name: string, value: string): Html {
  return html`<label>${label}<textarea name="${name}" dir="auto" rows="3">${value}</textarea></label>`;
}

export function renderSelect(
  label: string,
  name: string,
  selectedValue: string,
  options: { value: string; text: string }[],
): Html {
  const optionElements = options.map(
    ({ value, text }) =>
      html`<option value="${value}" ${value === selectedValue && 'selected'}>${text}</option>`,
  );
  return html`<label
    >${label}<select name="${name}">
      ${optionElements}
    </select></label
  >`;
}

/** Posts to the current address. The external id makes a repeated submission take effect once. */
export function renderForm(className: string, ...content: HtmlContent[]): Html {
  return html`<form method="post" class="${className}">
    <input type="hidden" name="externalId" value="${randomUUID()}" />${content}
  </form>`;
}

export function renderList<Item>(
  store: Store,
  page: Page<Item>,
  emptyText: string,
  renderItem: (item: Item) => Html,
): Html {
  return html`<div class="stack">
    ${page.items.length > 0 ? page.items.map(renderItem) : html`<p class="card empty">${emptyText}</p>`}
    ${page.nextCursor && html`<a class="more" href="${buildLink(store, { cursor: page.nextCursor })}">Older</a>`}
  </div>`;
}

/** A row that opens a record of the current section. */
export function renderRecordLink(
  store: Store,
  record: { id: string; status: string; createdAt: string },
  title: Html,
  amount?: string,
): Html {
  return html`<a class="card row" href="${buildLink(store, { id: record.id })}">
    <span class="grow"><b>${title}</b><small>${formatTime(record.createdAt, store)}</small></span>
    ${amount && html`<span class="price">${formatMoney(amount, store)}</span>`} ${renderBadge(record.status)}
  </a>`;
}

export function renderRecordHeading(title: string, status: string): Html {
  return html`<div class="row">
    <h2 class="grow"><bdi>${title}</bdi></h2>
    ${renderBadge(status)}
  </div>`;
}

/** Leaves out a fact that has no value. */
export function renderFacts(facts: Record<string, HtmlContent>): Html {
  const entries = Object.entries(facts).filter(([, value]) => value);
  return html`<dl>
    ${entries.map(
      ([label, value]) =>
        html`<dt>${label}</dt>
          <dd><bdi>${value}</bdi></dd>`,
    )}
  </dl>`;
}

export function renderUploadLink(uploadId: string, text: string): Html {
  return html`<a href="/uploads/${uploadId}" target="_blank"><bdi>${text}</bdi></a>`;
}

/** A paragraph that keeps its line breaks and takes its own direction. */
export function renderUserText(text: string): Html {
  return html`<p class="user-text" dir="auto">${text}</p>`;
}

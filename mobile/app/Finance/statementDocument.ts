import { i18n } from '@/locales/i18n';
import { createFormatter } from '@/services/format';
import { html, renderPrintPage, type Markup } from '@/services/printLayout';
import type { Language } from '@midmak/domain/contract/accounts';
import type { LedgerEntry, Statement } from '@midmak/domain/contract/finance';
import type { Store } from '@midmak/domain/contract/stores';
import { describeEntry } from './describeEntry';

export function renderStatement(store: Store, statement: Statement, language: Language): string {
  const t = i18n.getFixedT(language);
  const { formatMoney, formatSignedMoney, formatDateTime, formatCalendarDate } = createFormatter(
    t,
    language,
    store.currency,
  );

  const renderBalance = (label: string, amount: string): Markup =>
    html`<tr>
      <th>${label}</th>
      <th class="end">${formatMoney(amount)}</th>
    </tr>`;
  const totalRows = statement.totals.map(
    ({ type, amount }) =>
      html`<tr>
        <td>${t(`statement.total.${type}`)}</td>
        <td class="end">${formatSignedMoney(amount)}</td>
      </tr>`,
  );
  const renderEntry = (entry: LedgerEntry): Markup =>
    html`<tr>
      <td class="nowrap">${formatDateTime(entry.createdAt)}</td>
      <td>
        ${describeEntry(t, entry)}<small><bdi>${entry.reason}</bdi></small>
      </td>
      <td class="end">${formatSignedMoney(entry.amount)}</td>
    </tr>`;

  return renderPrintPage(
    `statement-${statement.month}`,
    language === 'ar' ? 'rtl' : 'ltr',
    html`<header>
        <div>
          <h1><bdi>${store.name}</bdi></h1>
          <p>${t('store.crShort')}: <bdi>${store.crNumber}</bdi></p>
        </div>
        <div class="end">
          <h1>${t('statement.title')}</h1>
          <p>${formatCalendarDate(statement.month, 'MMMM YYYY')}</p>
          <small>${t(`statement.timeZone.${store.currency}`)}</small>
        </div>
      </header>
      <table>
        ${renderBalance(t('statement.opening'), statement.openingBalance)} ${totalRows}
        ${renderBalance(t('statement.closing'), statement.closingBalance)}
      </table>
      <h2>${t('finance.ledger')}</h2>
      <table>
        <thead>
          <tr>
            <th>${t('statement.date')}</th>
            <th>${t('statement.entry')}</th>
            <th class="end">${t('withdrawals.amount')}</th>
          </tr>
        </thead>
        <tbody>
          ${statement.entries.map(renderEntry)}
        </tbody>
      </table>`,
  );
}

import type { Withdrawal, WithdrawalStatus } from '@midmak/domain/contract/withdrawals';
import { groupIban } from '@midmak/domain/rules/iban';
import {
  formatMoney,
  formatTime,
  renderFacts,
  renderForm,
  renderInput,
  renderList,
  renderRecordHeading,
  renderRecordLink,
} from '../components';
import { html, type Html } from '../html';
import { getPageInput, type Section, type SectionContext } from '../section';

const ADVANCE_BUTTONS: Partial<Record<WithdrawalStatus, Html>> = {
  requested: html`<button name="to" value="processing">Start processing</button>`,
  processing: html`<button name="to" value="paid">Mark as paid</button>`,
};

function renderWithdrawal({ store, getField }: SectionContext, withdrawal: Withdrawal): Html {
  const facts = renderFacts({
    Requested: formatTime(withdrawal.createdAt, store),
    Holder: withdrawal.holder,
    IBAN: groupIban(withdrawal.iban),
    Reason: withdrawal.reason,
    Amount: html`<span class="total">${formatMoney(withdrawal.amount, store)}</span>`,
  });
  const statusInput = html`<input type="hidden" name="expectedFrom" value="${withdrawal.status}" />`;
  const advanceButton = ADVANCE_BUTTONS[withdrawal.status];
  const forms = advanceButton && [
    renderForm('inline', statusInput, advanceButton),
    renderForm(
      'inline',
      statusInput,
      renderInput('Reason for rejecting', 'reason', getField('reason')),
      html`<button class="danger" name="to" value="rejected">Reject</button>`,
    ),
  ];
  return html`<div class="card stack">
    ${renderRecordHeading('Withdrawal', withdrawal.status)} ${facts} ${forms}
  </div>`;
}

export const withdrawalsSection: Section = {
  title: 'Withdrawals',

  async renderContent(context) {
    const { platform, store, getField } = context;
    const id = getField('id');
    if (id) return renderWithdrawal(context, await platform.callRoute('getPlatformWithdrawal', { id }));
    const page = await platform.callRoute('listPlatformWithdrawals', getPageInput(context));
    return renderList(
      store,
      page,
      'No withdrawals yet. The seller requests them in the app, under Finance.',
      (withdrawal) =>
        renderRecordLink(store, withdrawal, html`${groupIban(withdrawal.iban)}`, withdrawal.amount),
    );
  },

  async submitForm({ platform, getField }) {
    const { status } = await platform.callRoute('transitionWithdrawal', {
      id: getField('id'),
      expectedFrom: getField('expectedFrom') as WithdrawalStatus,
      to: getField('to') as WithdrawalStatus,
      reason: getField('reason'),
    });
    return `The withdrawal is now ${status}.`;
  },
};

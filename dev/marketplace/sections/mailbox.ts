import type { Mail } from '@midmak/server/services';
import { renderUserText } from '../components';
import { html, type Html } from '../html';

/** In the text of a mail, a link is a paragraph of its own. */
function renderParagraph(text: string): Html {
  return /^https?:\/\/\S+$/.test(text)
    ? html`<a href="${text}" target="_blank">${text}</a>`
    : renderUserText(text);
}

function renderMail({ to, subject, text }: Mail): Html {
  return html`<article class="card stack">
    <small>To ${to}</small>
    <h2 dir="auto">${subject}</h2>
    ${text.split('\n\n').map(renderParagraph)}
  </article>`;
}

export function renderMailbox(mails: readonly Mail[]): Html {
  if (mails.length > 0) return html`${mails.toReversed().map(renderMail)}`;
  return html`<p class="card empty">
    No mail since the server started. Create an account or reset a password in the app, then reload.
  </p>`;
}

import { STAR_VALUES, type Review } from '@midmak/domain/contract/reviews';
import type { Store } from '@midmak/domain/contract/stores';
import {
  formatTime,
  renderForm,
  renderInput,
  renderList,
  renderSelect,
  renderTextArea,
  renderUserText,
} from '../components';
import { html, type Html } from '../html';
import { getPageInput, type Section } from '../section';
import { renderProductSearch, searchProducts } from './productSearch';

const STAR_OPTIONS = STAR_VALUES.toReversed().map((stars) => ({
  value: String(stars),
  text: `${stars} of 5`,
}));

function renderReview(store: Store, review: Review): Html {
  return html`<article class="card stack">
    <div class="row">
      <span class="grow">
        <b><bdi>${review.productNameAr}</bdi></b>
        <small><bdi>${review.buyerDisplay}</bdi> · ${formatTime(review.createdAt, store)}</small>
      </span>
      <span class="stars" role="img" aria-label="${review.stars} of 5"
        >${'★'.repeat(review.stars).padEnd(STAR_VALUES.length, '☆')}</span
      >
    </div>
    ${review.text && renderUserText(review.text)}
    ${review.reply && html`<div class="panel"><small>Seller's reply</small>${renderUserText(review.reply)}</div>`}
  </article>`;
}

export const reviewsSection: Section = {
  title: 'Reviews',

  async renderContent(context) {
    const { platform, store, getField } = context;
    const products = await searchProducts(context);
    const reviews = await platform.callRoute('listPlatformReviews', getPageInput(context));
    const productOptions = products.items.map(({ id, nameAr }) => ({ value: id, text: nameAr }));
    const form = renderForm(
      'stack',
      renderSelect('Product', 'productId', getField('productId'), productOptions),
      renderSelect('Stars', 'stars', getField('stars'), STAR_OPTIONS),
      renderInput('Buyer', 'buyerDisplay', getField('buyerDisplay') || 'خالد ح.'),
      renderTextArea('Review', 'text', getField('text')),
      html`<button>Post review</button>`,
    );
    return html`<div class="columns">
      ${renderList(store, reviews, 'No reviews yet. Write the first one.', (review) => renderReview(store, review))}
      <div class="card stack sidebar">
        ${renderProductSearch(context, products)} ${productOptions.length > 0 && form}
      </div>
    </div>`;
  },

  async submitForm({ platform, getField }) {
    await platform.callRoute('createReview', {
      externalId: getField('externalId'),
      productId: getField('productId'),
      stars: Number(getField('stars')),
      buyerDisplay: getField('buyerDisplay'),
      text: getField('text'),
    });
    return 'The review was posted.';
  },
};

import { buildReviewInput } from '../support/actions';
import { createStockedProduct } from '../support/factories';
import { expect, test } from './fixtures';
import { pressButtons } from './steps';

test('a review keeps its position in the list when it becomes read', async ({ app, server, seller }) => {
  const product = await createStockedProduct(seller);
  for (const text of ['Older review', 'Newer review']) {
    await server.platform.callRoute('createReview', { ...buildReviewInput(product, 4), text });
  }
  await app.signIn(seller.credentials);
  await app.getButton(`2 ${app.t('home.unreadReviews')}`).click();
  await app.getText('Newer review').click();
  await expect
    .poll(() => seller.listAll('listReviews'))
    .toMatchObject([{ text: 'Older review' }, { text: 'Newer review', readBySeller: true }]);
  await pressButtons(app, 'common.back');

  const rows = app.getAllByTestId('review');
  await expect(rows.filter({ hasText: app.t('reviews.unread') })).toHaveText([/Older review/]);
  // The list recycles its rows, so the document's order is not the order on the screen.
  const newerBox = await app.getText('Newer review').boundingBox();
  const olderBox = await app.getText('Older review').boundingBox();
  expect(newerBox.y).toBeLessThan(olderBox.y);
});

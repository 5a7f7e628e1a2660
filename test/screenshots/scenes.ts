const SHEET_CSV =
  'الكود,الاسم,الوحدة,السعر,الكمية\nCEM-OPC-50,,,16.25,\nBLK-25,بلك معزول 25 سم,حبة,5.40,800\nGYP-40,جبس 40 كجم,كرتون,14,120';

/** The ids of records that show the most of each screen. */
export async function findSceneRecords(seller) {
  const [products, orders, reviews, tickets] = await Promise.all(
    ['listProducts', 'listOrders', 'listReviews', 'listTickets'].map((name) => seller.listAll(name)),
  );
  const findId = (records, status) => records.find((record) => record.status === status)?.id;
  return {
    product: products[0],
    warehouseId: products[0].stockLines[0].warehouseId,
    draftProductId: findId(products, 'draft'),
    hiddenProductId: findId(products, 'hidden'),
    reviewId: reviews[0].id,
    answeredReviewId: reviews.find((review) => review.reply)?.id,
    getOrderId: (status) => findId(orders, status),
    getTicketId: (status) => findId(tickets, status),
  };
}

/** The screens that need no record. */
export const LIST_SCENES = [
  ['home', '/'],
  ['products', '/products'],
  ['orders', '/orders'],
  ['finance', '/finance'],
  ['warehouses', '/warehouses'],
  ['withdrawals', '/withdrawals'],
  ['withdrawal-new', '/withdrawals/new'],
  ['upcoming', '/upcoming'],
  ['statement', '/statement'],
  ['sales', '/sales'],
  ['reviews', '/reviews'],
  ['tickets', '/support'],
  ['notifications', '/notifications'],
];

/** Runs in the page. Content may still be loading, so the offset is set again until the viewport changes. */
function holdScrollOffset(offset) {
  const timer = setInterval(() => {
    for (const element of document.elementsFromPoint(8, 400)) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = offset;
    }
  }, 100);
  addEventListener('resize', () => clearInterval(timer));
}

/** Runs in the page, whose browser is launched to grant every request. */
function denyCamera() {
  navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
}

function scrollDown({ page }, distance) {
  return () => page.evaluate(holdScrollOffset, distance);
}

export function scrollToEnd(app) {
  return scrollDown(app, 5000);
}

export function listRecordScenes(app, { product, warehouseId, reviewId, getOrderId, getTicketId }) {
  return [
    ['more', '/more'],
    ['ledger', '/finance', scrollDown(app, 520)],
    ['sales-end', '/sales', scrollToEnd(app)],
    ['product', `/products/${product.id}`],
    ['product-end', `/products/${product.id}`, scrollToEnd(app)],
    ['product-stock', `/products/${product.id}/stock`],
    ['warehouse', `/warehouses/${warehouseId}`],
    ['movements', `/movements?warehouseId=${warehouseId}`],
    ['order-new', `/orders/${getOrderId('new')}`],
    ['order-new-end', `/orders/${getOrderId('new')}`, scrollToEnd(app)],
    ['order-delivered-end', `/orders/${getOrderId('delivered')}`, scrollToEnd(app)],
    ['review', `/reviews/${reviewId}`],
    ['ticket', `/support/${getTicketId('awaiting_seller')}`],
  ];
}

export function listFormScenes(
  app,
  { product, warehouseId, draftProductId, hiddenProductId, answeredReviewId, getOrderId, getTicketId },
) {
  const { t, page } = app;
  const selectAll = [t('common.select'), t('common.selectAll')];
  const previewPrices = [
    ...selectAll,
    t('bulk.prices'),
    () => app.getField(t('bulk.value')).fill('150'),
    t('common.preview'),
  ];
  const stockPath = `/products/${product.id}/stock`;

  async function chooseSheet(content = SHEET_CSV) {
    const fileChooser = page.waitForEvent('filechooser');
    await app.getButton(t('sheets.chooseFile')).click();
    await (
      await fileChooser
    ).setFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  return [
    ['more-end', '/more', scrollToEnd(app)],
    ['sign-out', '/more', t('more.signOut')],
    ['profile', '/profile'],
    ['password', '/profile/password'],
    ['delete-account', '/profile/delete'],
    ['store', '/store'],
    ['bank', '/bank'],
    ['notification-settings', '/notifications/settings'],
    ['home-end', '/', scrollToEnd(app)],
    ['products-no-results', '/products', () => app.getField(t('products.search')).fill('قرميد')],
    ['products-empty-filter', '/products?view=hidden&category=other'],
    ['product-hidden', `/products/${hiddenProductId}`],
    ['product-copy', `/products/new?copyOf=${product.id}`],
    ['product-open-orders', `/products/${product.id}`, t('products.delete')],
    ['product-new', '/products/new'],
    [
      'camera-denied',
      '/products/new',
      () => page.evaluate(denyCamera),
      () => app.getText(t('media.addPhoto')).click(),
      t('media.takePhoto'),
    ],
    ['product-errors', '/products/new', t('common.save')],
    ['product-delete', `/products/${draftProductId}`, t('products.delete')],
    ['product-reviews', `/reviews?productId=${product.id}`],
    ['warehouse-filter', '/products', t('warehouses.warehouse')],
    ['category-filter', '/products', t('productFields.category')],
    ['bulk-select', '/products', ...selectAll],
    ['bulk-price', '/products', ...selectAll, t('bulk.prices')],
    ['bulk-preview', '/products?category=steel', ...previewPrices],
    ['bulk-confirm', '/products?category=steel', ...previewPrices, t('common.apply')],
    ['bulk-no-change', '/products?view=hidden', ...selectAll, t('bulk.hide')],
    ['import', '/sheets'],
    ['import-rejected', '/sheets', () => chooseSheet('%PDF-1.7'), () => page.getByRole('alert').waitFor()],
    ['import-columns', '/sheets', chooseSheet],
    ['import-columns-end', '/sheets', chooseSheet, scrollToEnd(app)],
    ['import-leave', '/sheets', chooseSheet, t('common.preview'), t('common.back')],
    ['import-preview', '/sheets', chooseSheet, t('common.preview')],
    ['warehouse-new', '/warehouses/new'],
    ['warehouse-delete', `/warehouses/${warehouseId}/edit`, t('warehouses.delete')],
    ['stock-receive', stockPath, t('stock.action.received')],
    ['stock-write-off', stockPath, t('stock.action.written_off')],
    ['stock-transfer', stockPath, t('stock.transfer')],
    ['order-reject', `/orders/${getOrderId('new')}`, t('orders.action.rejected')],
    ['order-move-item', `/orders/${getOrderId('new')}`, t('orders.changeWarehouse')],
    ['order-shortage', '/orders', () => app.getText(t('orders.shortage')).click()],
    ['order-cancel', `/orders/${getOrderId('accepted')}`, t('orders.action.cancelled')],
    ['order-cancelled-end', `/orders/${getOrderId('cancelled')}`, scrollToEnd(app)],
    ['orders-select', '/orders', t('orders.acceptSeveral')],
    ['order-shipped', `/orders/${getOrderId('shipped')}`],
    ['camera', `/orders/${getOrderId('shipped')}`, t('media.addPhoto'), t('media.takePhoto')],
    [
      'order-proof',
      `/orders/${getOrderId('shipped')}`,
      t('media.addPhoto'),
      t('media.takePhoto'),
      t('media.capture'),
      () => app.getButton(t('orders.removeProof')).waitFor(),
    ],
    ['review-answered', `/reviews/${answeredReviewId}`],
    ['ticket-photo', `/support/${getTicketId('open')}`, t('support.photo')],
    ['ticket-new', '/support/new'],
    ['ticket-attach', '/support/new', t('support.attach')],
    ['ticket-link-order', '/support/new', t('support.linkOrder')],
    ...['open', 'resolved', 'closed'].map((status) => [
      `ticket-${status}`,
      `/support/${getTicketId(status)}`,
    ]),
    [
      'leave-form',
      '/warehouses/new',
      () => app.getField(t('warehouses.name')).fill('حوش الشفا'),
      t('common.back'),
    ],
    // These change the store, so they come last.
    ['bulk-applied', '/products?category=tools', ...selectAll, t('bulk.hide'), t('common.apply')],
    ['import-done', '/sheets', chooseSheet, t('common.preview'), t('common.apply')],
    [
      'accept-several',
      '/orders',
      t('orders.acceptSeveral'),
      () => app.getText(t('orders.shortage')).waitFor(),
      t('common.selectAll'),
      t('orders.acceptSelected'),
    ],
  ];
}

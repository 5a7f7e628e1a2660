import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import {
  callApi,
  createFixture,
  createPhoto,
  installApp,
  launchApp,
  launchAs,
  launchAsSeller,
  launchAsSharedSeller,
  terminateApp,
} from './support/app';
import {
  findControl,
  findText,
  listTexts,
  openLink,
  pressControl,
  t,
  typeText,
  waitForNoText,
} from './support/interactions';
import { network } from './support/network';

/** iOS shows a wheel in a sheet, and Android a dialog of its own. */
async function pickOption(label, value) {
  if (Platform.OS === 'ios') await pressControl(label);
  fireEvent(await findControl(label), 'valueChange', value);
  if (Platform.OS === 'ios') await pressControl(t('common.done'));
}

async function fillNewProduct({ price }) {
  await typeText(t('productFields.nameAr'), 'حديد تسليح');
  await typeText(t('productFields.sku'), 'REBAR-12');
  await typeText(t('productFields.price'), price);
  await pickOption(t('productFields.category'), 'steel');
  await pickOption(t('productFields.unit'), 'ton');
}

afterEach(terminateApp);

test('a new seller signs in and sets up her store', async () => {
  const { credentials } = await createFixture('user');
  await installApp();
  await launchApp();

  await typeText(t('auth.email'), credentials.email);
  await typeText(t('auth.password'), credentials.password);
  await pressControl(t('auth.signIn'));
  await typeText(t('store.name'), 'مؤسسة الأساس');
  await typeText(t('store.crNumber'), '١٠١٠١٢٣٤٥٦');
  await typeText(t('common.city'), 'جدة');
  await pressControl(t('store.create'));

  expect(await findText(t('warehouses.add'))).toBeOnTheScreen();
});

test('a product made offline is sent with its photo after a restart and an emptied cache', async () => {
  const seller = await launchAsSeller();
  const { file, asset } = await createPhoto();
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ assets: [asset] });
  openLink('products/new');
  await findText(seller.warehouse.name);
  network.isConnected = false;

  await pressControl(t('media.addPhoto'));
  await pressControl(t('media.chooseFromLibrary'));
  await findControl(t('products.removePhoto', { number: 1 }));
  await fillNewProduct({ price: '٢٥٠٠٫٥' });
  await pressControl(t('common.save'));
  await findText(t('sync.savedLocally'));

  await terminateApp();
  file.delete();
  network.isConnected = true;
  await launchApp();

  await waitFor(async () => {
    expect((await callApi(seller, 'listProducts', { q: 'REBAR-12' })).items).toMatchObject([
      { price: '2500.50', category: 'steel', unit: 'ton', photoIds: [expect.any(String)] },
    ]);
  });
});

describe('after a refusal to publish', () => {
  let seller;
  beforeEach(async () => {
    seller = await launchAsSharedSeller();
    openLink('products/new');
    await findText(seller.warehouse.name);
    await fillNewProduct({ price: '2500' });
    await pressControl(t('products.publish'));
    await pressControl(t('common.save'));
    await findText(t('errors.active_warehouse_required'));
  });

  test('typing a quantity clears the warehouse error alone', async () => {
    await typeText(`${t('productFields.quantity')}: ${seller.warehouse.name}`, '5');

    await waitForNoText(t('errors.active_warehouse_required'));
    expect(listTexts(t('errors.photo_required'))).toHaveLength(1);
  });

  test('switching publication off clears both errors', async () => {
    await pressControl(t('products.publish'));

    await waitForNoText(t('errors.active_warehouse_required'));
    expect(listTexts(t('errors.photo_required'))).toHaveLength(0);
  });
});

test('a line break that is pasted into a name becomes a space', async () => {
  await launchAsSharedSeller();
  openLink('products/new');

  await typeText(t('productFields.nameAr'), 'حديد\r\nتسليح');

  expect(await findControl(t('productFields.nameAr'))).toHaveDisplayValue('حديد تسليح');
});

test('a filter that matches nothing offers to clear itself', async () => {
  const { product } = await launchAsSharedSeller();
  openLink('products?view=hidden&category=steel');

  await pressControl(t('products.clearFilters'));

  expect(await findText(product.sku)).toBeOnTheScreen();
});

test("a number pad's return key is labelled in the app's language", async () => {
  const { warehouse } = await launchAsSharedSeller();
  openLink(`warehouses/${warehouse.id}`);

  expect(await screen.findByDisplayValue('80')).toHaveProp('inputAccessoryViewButtonLabel', 'تم');
});

test('a stock count made offline is queued, and syncs after reconnecting', async () => {
  const seller = await launchAsSeller();
  openLink(`warehouses/${seller.warehouse.id}`);
  const input = await screen.findByDisplayValue('80');
  network.isConnected = false;

  fireEvent.changeText(input, '65');
  fireEvent(input, 'submitEditing');
  await findText(t('sync.state.queued'));
  network.isConnected = true;

  await waitFor(async () => {
    const { stockLines } = await callApi(seller, 'getProduct', { id: seller.product.id });
    expect(stockLines[0].quantity).toBe(65);
  });
  await waitForNoText(t('sync.state.queued'));
});

test('an order goes from new to delivered', async () => {
  const seller = await launchAsSeller();
  openLink(`orders/${seller.order.id}`);

  for (const status of ['accepted', 'preparing', 'shipped', 'delivered']) {
    await pressControl(t(`orders.action.${status}`));
  }
  await findText(t('orders.statusChanged', { status: t('orders.status.delivered') }));

  expect(await callApi(seller, 'getOrder', { id: seller.order.id })).toMatchObject({ status: 'delivered' });
});

test('"Accept several" offers only new orders while their list is still loading', async () => {
  await launchAs(await createFixture('sellerWithNewOrders'));
  await pressControl(t('tabs.Orders'));
  await waitFor(() => expect(screen.getAllByTestId('order-row').length).toBe(4));
  // Without a search, Home would already have loaded the list of new orders.
  await typeText(t('orders.search'), 'المقاولات');
  await waitFor(() => expect(screen.getAllByTestId('order-row').length).toBe(3));

  fireEvent.press(await findControl(t('orders.acceptSeveral')));

  expect(screen.getAllByRole('checkbox').length).toBe(2);
});

test('a withdrawal lowers the withdrawable amount', async () => {
  await launchAsSeller();
  await pressControl(t('tabs.Finance'));
  await findText(/^750\.00/);

  await pressControl(t('withdrawals.request'));
  await typeText(t('withdrawals.amount'), '200');
  await pressControl(t('withdrawals.send'));

  expect(await findText(/^550\.00/)).toBeOnTheScreen();
});

test('Finance leads to an open withdrawal instead of offering another', async () => {
  const seller = await createFixture('seller');
  const { iban } = await callApi(seller, 'getBankAccount');
  await callApi(seller, 'requestWithdrawal', { amount: '200.00', iban });
  await launchAs(seller);
  await pressControl(t('tabs.Finance'));

  await pressControl(t('withdrawals.track'));

  expect(await findText(t('withdrawals.status.requested'))).toBeOnTheScreen();
});

test('a reply joins the thread of its ticket', async () => {
  const { ticket } = await launchAsSeller();
  openLink(`support/${ticket.id}`);

  await typeText(t('support.reply'), 'هل من جديد؟');
  await pressControl(t('support.send'));

  expect(await findText('هل من جديد؟')).toBeOnTheScreen();
});

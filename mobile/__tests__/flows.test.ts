import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import {
  callApi,
  createFixture,
  createPhoto,
  installApp,
  launchApp,
  launchAsSeller,
  terminateApp,
} from './support/app';
import {
  findControl,
  findText,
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
  await typeText(t('productFields.nameAr'), 'حديد تسليح');
  await typeText(t('productFields.sku'), 'REBAR-12');
  await typeText(t('productFields.price'), '٢٥٠٠٫٥');
  await pickOption(t('productFields.category'), 'steel');
  await pickOption(t('productFields.unit'), 'ton');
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

test('a withdrawal lowers the withdrawable amount', async () => {
  await launchAsSeller();
  await pressControl(t('tabs.Finance'));
  await findText(/^750\.00/);

  await pressControl(t('withdrawals.request'));
  await typeText(t('withdrawals.amount'), '200');
  await pressControl(t('withdrawals.send'));

  expect(await findText(/^550\.00/)).toBeOnTheScreen();
});

test('a reply joins the thread of its ticket', async () => {
  const { ticket } = await launchAsSeller();
  openLink(`support/${ticket.id}`);

  await typeText(t('support.reply'), 'هل من جديد؟');
  await pressControl(t('support.send'));

  expect(await findText('هل من جديد؟')).toBeOnTheScreen();
});

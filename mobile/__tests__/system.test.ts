import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import * as SecureStore from 'expo-secure-store';
import {
  I18nManager,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  TextInput,
} from 'react-native';
import { Screen } from '@/components/screen/Screen';
import * as liveUpdates from '@/services/api/liveUpdates';
import { tokenStore } from '@/services/device/tokenStore';
import {
  callApi,
  createFixture,
  installApp,
  launchApp,
  launchAsSeller,
  launchAsSharedSeller,
  terminateApp,
} from './support/app';
import {
  emitDeviceEvent,
  findControl,
  findText,
  openLink,
  pressControl,
  showKeyboard,
  t,
  typeText,
  waitForNoText,
} from './support/interactions';
import { network } from './support/network';

async function launchSignedOut() {
  await installApp();
  await launchApp();
}

function getHostView(component) {
  return screen
    .UNSAFE_getAllByType(component)
    .at(-1)
    .find((element) => element.type === 'View');
}

afterEach(terminateApp);

describe('the secure store', () => {
  test('keeps the tokens out of backups', async () => {
    await launchAsSharedSeller();
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), expect.any(String), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('is emptied by signing out', async () => {
    await launchAsSeller();
    openLink('more');

    await pressControl(t('more.signOut'));
    await findText(t('more.signOutTitle'));
    await pressControl(t('more.signOut'));

    await waitFor(async () => expect(await tokenStore.loadTokens()).toBeNull());
  });

  test.each([
    ['has lost the tokens', async () => null],
    ['cannot be read', () => Promise.reject(new Error('Could not decrypt the value'))],
  ])('that %s leads to sign-in, offline too', async (_condition, readItem) => {
    await installApp(await createFixture('user'));
    jest.mocked(SecureStore.getItemAsync).mockImplementationOnce(readItem);
    network.isConnected = false;

    await launchApp();

    expect(await findText(t('auth.sessionExpired'))).toBeOnTheScreen();
  });
});

describe('the layout direction', () => {
  const { reloadAppAsync } = globalThis.expo;

  test('reloads the app only once if the system ignores the override', async () => {
    await launchSignedOut();
    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
    await terminateApp();

    await launchApp();
    await findText(t('auth.tagline'));

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('follows the language through a reload that keeps what was typed', async () => {
    const forceRtl = jest.spyOn(I18nManager, 'forceRTL');
    const isRtl = jest.replaceProperty(I18nManager, 'isRTL', true);
    await launchSignedOut();
    await typeText(t('auth.email'), 'noura@example.com');

    await pressControl('English');
    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
    expect(forceRtl).toHaveBeenLastCalledWith(false);
    isRtl.restore();
    await terminateApp();
    await launchApp();

    expect(await findControl(t('auth.email', { lng: 'en' }))).toHaveDisplayValue('noura@example.com');
  });

  test('reaches the text, whose left alignment the system mirrors', async () => {
    await launchSignedOut();
    const text = await findText(t('auth.noAccount'));
    expect(text).toHaveStyle({ textAlign: 'left', writingDirection: 'rtl' });
    expect(text).toHaveTextContent(Platform.select({ android: '\u200F', ios: '' }) + t('auth.noAccount'));
  });
});

describe('links', () => {
  test('a password link that launched the app signs in, and is not reopened by a reload', async () => {
    const { token } = await createFixture('invitation');
    await installApp();
    await launchApp(`midmak://set-password?token=${token}`);
    await typeText(t('auth.newPassword'), 'a long new password');
    await pressControl(t('auth.saveAndSignIn'));
    await findText(t('store.setupExplanation'));
    await terminateApp();

    await launchApp(`midmak://set-password?token=${token}`);

    expect(await findText(t('store.setupExplanation'))).toBeOnTheScreen();
  });
});

describe('with the socket suspended', () => {
  let connectLiveUpdates;

  /** Shows the tickets, and then creates one on another device. */
  beforeEach(async () => {
    connectLiveUpdates = jest
      .spyOn(liveUpdates, 'connectLiveUpdates')
      .mockReturnValue({ reconnect: jest.fn(), close: jest.fn() });
    const seller = await launchAsSeller();
    openLink('support');
    await findText(seller.ticket.subject);
    await callApi(seller, 'createTicket', { subject: 'طلب فاتورة', category: 'other', body: 'أحتاج فاتورة' });
  });
  afterEach(() => connectLiveUpdates.mockRestore());

  test('a return from the background shows what changed meanwhile', async () => {
    emitDeviceEvent('appState.change', 'active');
    expect(await findText('طلب فاتورة')).toBeOnTheScreen();
  });

  test('pulling a list shows what changed meanwhile', async () => {
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    expect(await findText('طلب فاتورة')).toBeOnTheScreen();
  });
});

describe('the keyboard and the safe area', () => {
  test('the composer stays above the home bar, and then above the keyboard', async () => {
    const { ticket } = await launchAsSharedSeller();
    openLink(`support/${ticket.id}`);
    await findControl(t('support.reply'));
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    fireEvent(getHostView(KeyboardAvoidingView), 'layout', { persist: jest.fn(), nativeEvent: { layout } });
    expect(getHostView(Screen)).toHaveStyle({ paddingTop: 47, paddingBottom: 34 });

    showKeyboard();

    await waitFor(() => expect(getHostView(KeyboardAvoidingView)).toHaveStyle({ paddingBottom: 300 }));
    expect(getHostView(Screen)).toHaveStyle({ paddingBottom: 0 });
  });

  test('the tab bar clears the home bar, and hides for the keyboard', async () => {
    await launchAsSharedSeller();
    const listTabBars = () =>
      screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.role === 'tablist');
    expect(listTabBars()[0]).toHaveStyle({ paddingBottom: 34 });

    showKeyboard();

    expect(listTabBars().length).toBe(0);
  });

  if (Platform.OS === 'ios') {
    test.each([
      ['under the keyboard is scrolled up', 600, [[{ y: 242 }]]],
      ['above the viewport is scrolled down', 20, [[{ y: 33 }]]],
      ['in view is not moved', 300, []],
    ])('a focused input that is %s', async (_position, top, expectedScrolls) => {
      await launchSignedOut();
      const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
      scrollView.getNativeScrollRef.mockReturnValueOnce({
        scrollTop: 100,
        contains: () => true,
        getBoundingClientRect: () => ({ top: 47, bottom: 544 }),
      });
      jest
        .spyOn(TextInput.State, 'currentlyFocusedInput')
        .mockReturnValueOnce({ getBoundingClientRect: () => ({ top, bottom: top + 46 }) });

      showKeyboard();

      expect(scrollView.scrollTo.mock.calls).toEqual(expectedScrolls);
    });
  }
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  const { order } = await launchAsSharedSeller();
  openLink(`orders/${order.id}`);
  await findText(order.buyerName);

  await pressControl(t('orders.action.rejected'));

  await waitForNoText(order.buyerName);
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => emitDeviceEvent('hardwareBackPress');

    test('ends a selection, and then returns to the first tab', async () => {
      const { product } = await launchAsSharedSeller();
      await pressControl(t('tabs.Products'));
      fireEvent(await findText(product.nameAr), 'longPress');
      await findText(t('common.selectedCount', { number: 1 }));

      pressBack();
      await waitForNoText(t('common.selectedCount', { number: 1 }));
      await findControl(t('products.search'));
      pressBack();

      expect(await findText(t('home.newOrdersToday'))).toBeOnTheScreen();
    });

    test('closes a sheet, and leaves its screen open', async () => {
      const { order } = await launchAsSharedSeller();
      openLink(`orders/${order.id}`);
      await pressControl(t('orders.action.rejected'));
      await findText(t('orders.abortReason.outOfArea'));

      pressBack();

      await waitForNoText(t('orders.abortReason.outOfArea'));
      expect(await findText(t('orders.timeline'))).toBeOnTheScreen();
    });

    test('asks before leaving a changed form, and then dismisses the question', async () => {
      await launchAsSharedSeller();
      openLink('warehouses/new');
      await typeText(t('warehouses.name'), 'ساحة جدة');

      pressBack();
      await findText(t('form.leaveTitle'));
      pressBack();

      await waitForNoText(t('form.leaveTitle'));
      expect(screen.getByDisplayValue('ساحة جدة')).toBeOnTheScreen();
    });
  });
}

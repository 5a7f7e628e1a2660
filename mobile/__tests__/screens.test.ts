import { act, fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { createFixture, installApp, launchApp, terminateApp } from './support/app';
import { findText, listTexts, openLink, t } from './support/interactions';

/** For each screen, its link and a text that it shows once its data has loaded. */
const STORE_SCREENS = {
  Home: ({ account }) => ['', account.store.name],
  Products: ({ product }) => ['products', product.nameAr],
  Orders: ({ order }) => ['orders', `#${order.number}`],
  Finance: () => ['finance', /^1,050\.00/],
  More: () => ['more', t('more.signOut')],
  NewProduct: ({ warehouse }) => ['products/new', warehouse.name],
  EditProduct: ({ product, warehouse }) => [`products/${product.id}`, warehouse.name],
  ProductStock: ({ product, warehouse }) => [`products/${product.id}/stock`, warehouse.name],
  ImportExport: () => ['sheets', t('sheets.importTitle')],
  Warehouses: ({ warehouse }) => ['warehouses', warehouse.name],
  NewWarehouse: () => ['warehouses/new', t('warehouses.activeHint')],
  WarehouseDetail: ({ product, warehouse }) => [`warehouses/${warehouse.id}`, product.nameAr],
  EditWarehouse: ({ warehouse }) => [`warehouses/${warehouse.id}/edit`, t('warehouses.delete')],
  StockMovements: () => ['movements', /^-20/],
  OrderDetail: ({ order }) => [`orders/${order.id}`, order.buyerName],
  Withdrawals: () => ['withdrawals', /^150\.00/],
  RequestWithdrawal: () => ['withdrawals/new', /^750\.00/],
  BankAccount: () => ['bank', new RegExp(t('bank.names.alrajhi'))],
  UpcomingReleases: () => ['upcoming', /300\.00/],
  Statement: () => ['statement', /^1,050\.00/],
  Sales: ({ product }) => ['sales', product.nameAr],
  Reviews: ({ review }) => ['reviews', review.text],
  ReviewDetail: ({ review }) => [`reviews/${review.id}`, review.text],
  Tickets: ({ ticket }) => ['support', ticket.subject],
  NewTicket: () => ['support/new', t('support.attachmentHint')],
  TicketThread: ({ ticket }) => [`support/${ticket.id}`, ticket.messages[0].body],
  Notifications: ({ order }) => [
    'notifications',
    t('notifications.newOrder', { number: `#${order.number}` }),
  ],
  NotificationSettings: () => ['notifications/settings', t('notifications.kind.ticket_reply')],
  SyncQueue: () => ['sync', t('sync.emptyTitle')],
  Profile: () => ['profile', t('profile.changePassword')],
  StoreDetails: () => ['store', t('store.section')],
  ChangePassword: () => ['profile/password', t('profile.otherDevicesHint')],
  DeleteAccount: () => ['profile/delete', t('deletion.blockers.open_orders')],
  SetPassword: () => ['set-password?token=unused', t('auth.saveAndSignIn')],
};

const SETUP_SCREENS = {
  StoreSetup: () => ['setup', t('store.setupExplanation')],
  DeleteAccount: () => ['profile/delete', t('deletion.confirm')],
  SetPassword: STORE_SCREENS.SetPassword,
};

const SIGNED_OUT_SCREENS = {
  SignIn: () => ['sign-in', t('auth.tagline')],
  SignUp: () => ['sign-up', t('auth.SignUp.explanation')],
  ForgotPassword: () => ['forgot-password', t('auth.ForgotPassword.explanation')],
  SetPassword: STORE_SCREENS.SetPassword,
};

/** The `navigation` of each mounted screen, outermost first. */
function listNavigations() {
  return screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation?.getState).map(
    ({ props }) => props.navigation,
  );
}

function getFocusedRouteName() {
  const { routes, index } = listNavigations()
    .findLast((navigation) => navigation.isFocused())
    .getState();
  return routes[index].name;
}

/** A chart draws only after it has been given a width. */
function layOutCharts() {
  for (const chart of screen.UNSAFE_root.findAll(({ props }) => props.bars, { deep: false })) {
    fireEvent(chart.children[0], 'layout', { nativeEvent: { layout: { width: 358, height: 200 } } });
  }
}

describe.each([
  ['with a store', STORE_SCREENS, 'seller'],
  ['before store setup', SETUP_SCREENS, 'user'],
  ['signed out', SIGNED_OUT_SCREENS, null],
])('%s', (_state, screens, fixtureName) => {
  let user;
  beforeAll(async () => {
    user = fixtureName && (await createFixture(fixtureName));
    await installApp(user);
    await launchApp();
  });
  afterEach(() => {
    const [stack] = listNavigations();
    act(() => stack.reset({ routes: stack.getState().routes.slice(0, 1) }));
  });
  afterAll(terminateApp);

  test('every screen of the navigators has a test', () => {
    const routeNames = new Set(listNavigations().flatMap((navigation) => navigation.getState().routeNames));
    routeNames.delete('Tabs');
    expect(new Set(Object.keys(screens))).toEqual(routeNames);
  });

  test.each(Object.keys(screens))('%s opens from its link and shows its content', async (name) => {
    const [path, expectedText] = screens[name](user);
    openLink(path);

    await waitFor(() => expect(getFocusedRouteName()).toBe(name));
    await findText(expectedText);
    await waitFor(() => expect(screen.queryAllByLabelText(t('common.loading')).length).toBe(0));
    layOutCharts();
    expect(listTexts(t('common.loadFailed')).length).toBe(0);
    expect(listTexts(/undefined|NaN|\{\{|^[a-z]+(\.\w+)+$/).map((text) => text.props.children)).toEqual([]);
  });
});

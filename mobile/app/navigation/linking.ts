import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { Drafts } from '@/services/offline/drafts';
import { LINK_PREFIX, SET_PASSWORD_PATH, type StackParams } from './routes';

/** A phone delivers its launch address again after a reload, and Android also after a restart from Recents. */
export const USED_TOKEN_KEY = 'usedLinkToken';

const ignoredTokens = new Set<string>();

/** Signing in mounts a new navigator, which reads the launch address again. It must not reopen a used link. */
export function ignoreLink(token: string): void {
  ignoredTokens.add(token);
}

/** The address of each screen, for links and the browser's history. */
export function createLinking(
  initialRouteName: keyof StackParams,
  drafts: Drafts,
): LinkingOptions<StackParams> {
  const usedToken = drafts.getDraft<string>(USED_TOKEN_KEY);
  if (usedToken) ignoreLink(usedToken);
  return {
    prefixes: [LINK_PREFIX],
    getStateFromPath: (path, config) =>
      [...ignoredTokens].some((token) => path.includes(token)) ? undefined : getStateFromPath(path, config),
    config: {
      initialRouteName,
      screens: {
        SignIn: 'sign-in',
        SignUp: 'sign-up',
        ForgotPassword: 'forgot-password',
        SetPassword: SET_PASSWORD_PATH,
        StoreSetup: 'setup',
        Tabs: {
          screens: { Home: '', Products: 'products', Orders: 'orders', Finance: 'finance', More: 'more' },
        },
        NewProduct: 'products/new',
        EditProduct: 'products/:productId',
        ProductStock: 'products/:productId/stock',
        ImportExport: 'sheets',
        Warehouses: 'warehouses',
        NewWarehouse: 'warehouses/new',
        WarehouseDetail: 'warehouses/:warehouseId',
        EditWarehouse: 'warehouses/:warehouseId/edit',
        StockMovements: 'movements',
        OrderDetail: 'orders/:orderId',
        Withdrawals: 'withdrawals',
        RequestWithdrawal: 'withdrawals/new',
        BankAccount: 'bank',
        UpcomingReleases: 'upcoming',
        Statement: 'statement',
        Sales: 'sales',
        Reviews: 'reviews',
        ReviewDetail: 'reviews/:reviewId',
        Tickets: 'support',
        NewTicket: 'support/new',
        TicketThread: 'support/:ticketId',
        Notifications: 'notifications',
        NotificationSettings: 'notifications/settings',
        SyncQueue: 'sync',
        Profile: 'profile',
        StoreDetails: 'store',
        ChangePassword: 'profile/password',
        DeleteAccount: 'profile/delete',
      },
    },
  };
}

import type { NavigatorScreenParams, NavigationProp, RouteProp } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { OrderStatus } from '@midmak/domain/contract/orders';
import type { Category, DisplayStatus } from '@midmak/domain/contract/products';

export const LINK_PREFIX = 'midmak://';
export const SET_PASSWORD_PATH = 'set-password';

export type TabParams = {
  Home: undefined;
  Products: { view?: DisplayStatus | 'low_stock'; warehouseId?: string; category?: Category } | undefined;
  Orders: { status?: OrderStatus } | undefined;
  Finance: undefined;
  More: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  ForgotPassword: { email?: string } | undefined;
  SetPassword: { token?: string } | undefined;
  StoreSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewProduct: { copyOf?: string } | undefined;
  EditProduct: { productId: string };
  ImportExport: undefined;
  Warehouses: undefined;
  NewWarehouse: undefined;
  EditWarehouse: { warehouseId: string };
  WarehouseDetail: { warehouseId: string };
  ProductStock: { productId: string };
  StockMovements: { productId?: string; warehouseId?: string } | undefined;
  OrderDetail: { orderId: string };
  Withdrawals: undefined;
  RequestWithdrawal: undefined;
  BankAccount: undefined;
  UpcomingReleases: undefined;
  Statement: undefined;
  Sales: undefined;
  Reviews: { productId?: string } | undefined;
  ReviewDetail: { reviewId: string };
  Tickets: undefined;
  NewTicket: { orderId?: string; closedTicketId?: string } | undefined;
  TicketThread: { ticketId: string };
  Notifications: undefined;
  NotificationSettings: undefined;
  SyncQueue: undefined;
  Profile: undefined;
  StoreDetails: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export interface TabProps<Name extends keyof TabParams> {
  route: RouteProp<TabParams, Name>;
  navigation: NavigationProp<StackParams & TabParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends StackParams {}
  }
}

import { createStackNavigator } from '@react-navigation/stack';
import { ChangePasswordScreen } from '../Account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../Account/DeleteAccountScreen';
import { ProfileScreen } from '../Account/ProfileScreen';
import { StoreDetailsScreen } from '../Account/StoreDetailsScreen';
import { BankAccountScreen } from '../Finance/BankAccountScreen';
import { RequestWithdrawalScreen } from '../Finance/RequestWithdrawalScreen';
import { SalesScreen } from '../Finance/SalesScreen';
import { StatementScreen } from '../Finance/StatementScreen';
import { UpcomingReleasesScreen } from '../Finance/UpcomingReleasesScreen';
import { WithdrawalsScreen } from '../Finance/WithdrawalsScreen';
import { NotificationSettingsScreen } from '../Notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../Notifications/NotificationsScreen';
import { OrderDetailScreen } from '../Orders/OrderDetailScreen';
import { EditProductScreen } from '../Products/EditProductScreen';
import { NewProductScreen } from '../Products/NewProductScreen';
import { ReviewDetailScreen } from '../Reviews/ReviewDetailScreen';
import { ReviewsScreen } from '../Reviews/ReviewsScreen';
import { ImportExportScreen } from '../Sheets/ImportExportScreen';
import { NewTicketScreen } from '../Support/NewTicketScreen';
import { TicketsScreen } from '../Support/TicketsScreen';
import { TicketThreadScreen } from '../Support/TicketThreadScreen';
import { SyncQueueScreen } from '../Sync/SyncQueueScreen';
import { EditWarehouseScreen } from '../Warehouses/EditWarehouseScreen';
import { NewWarehouseScreen } from '../Warehouses/NewWarehouseScreen';
import { ProductStockScreen } from '../Warehouses/ProductStockScreen';
import { StockMovementsScreen } from '../Warehouses/StockMovementsScreen';
import { WarehouseDetailScreen } from '../Warehouses/WarehouseDetailScreen';
import { WarehousesScreen } from '../Warehouses/WarehousesScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

export const Stack = createStackNavigator<StackParams>();

/** Navigating to another record opens a new screen, and does not reuse the open one with its state. */
function getIdFromParams({ params }: { params?: object }): string {
  return JSON.stringify(params ?? {});
}

/** The screens of a signed-in seller who has a store. */
export const STORE_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="NewProduct" component={NewProductScreen} getId={getIdFromParams} />
    <Stack.Screen name="EditProduct" component={EditProductScreen} getId={getIdFromParams} />
    <Stack.Screen name="ImportExport" component={ImportExportScreen} />
    <Stack.Screen name="Warehouses" component={WarehousesScreen} />
    <Stack.Screen name="NewWarehouse" component={NewWarehouseScreen} />
    <Stack.Screen name="EditWarehouse" component={EditWarehouseScreen} />
    <Stack.Screen name="WarehouseDetail" component={WarehouseDetailScreen} getId={getIdFromParams} />
    <Stack.Screen name="ProductStock" component={ProductStockScreen} getId={getIdFromParams} />
    <Stack.Screen name="StockMovements" component={StockMovementsScreen} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} getId={getIdFromParams} />
    <Stack.Screen name="Withdrawals" component={WithdrawalsScreen} />
    <Stack.Screen name="RequestWithdrawal" component={RequestWithdrawalScreen} />
    <Stack.Screen name="BankAccount" component={BankAccountScreen} />
    <Stack.Screen name="UpcomingReleases" component={UpcomingReleasesScreen} />
    <Stack.Screen name="Statement" component={StatementScreen} />
    <Stack.Screen name="Sales" component={SalesScreen} />
    <Stack.Screen name="Reviews" component={ReviewsScreen} />
    <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} getId={getIdFromParams} />
    <Stack.Screen name="Tickets" component={TicketsScreen} />
    <Stack.Screen name="NewTicket" component={NewTicketScreen} getId={getIdFromParams} />
    <Stack.Screen name="TicketThread" component={TicketThreadScreen} getId={getIdFromParams} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="StoreDetails" component={StoreDetailsScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

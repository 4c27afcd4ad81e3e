import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { ROUTES } from '../config/routes';
import { useDialogs } from '../hooks/useDialogs';
import { useOperations, useServices } from '../hooks/useRuntime';
import { CheckinScreen } from '../screens/Checkin/CheckinScreen';
import { CheckoutScreen } from '../screens/Checkout/CheckoutScreen';
import { DraftEditScreen } from '../screens/DraftEdit/DraftEditScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { InventoryScreen } from '../screens/Inventory/InventoryScreen';
import { ItemEditScreen } from '../screens/ItemEdit/ItemEditScreen';
import { LookupScreen } from '../screens/Lookup/LookupScreen';
import { RequestsScreen } from '../screens/Requests/RequestsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SheetDetailScreen } from '../screens/SheetDetail/SheetDetailScreen';
import { selectDeletionCount } from '../store/deviceSlice';
import { colors } from '../theme';
import { openInventory } from '../utils/routing';
import { showErrorToast } from '../utils/toasts';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { enabled: false };
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

function renderTabBar(props) {
  return <TabBar {...props} />;
}

function TabsScreen() {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name={ROUTES.inventory} component={InventoryScreen} />
      <Tabs.Screen name={ROUTES.requests} component={RequestsScreen} />
    </Tabs.Navigator>
  );
}

/** A tap on a reminder opens Overdue, or Checked out if nothing is overdue. */
function useNotificationNavigation(navigationRef) {
  const { notifications } = useServices();
  const { getItemCounts } = useOperations();
  const { dismissDialog } = useDialogs();

  useEffect(() => {
    const openLoans = counts =>
      openInventory(
        navigationRef,
        counts.overdue > 0 ? 'overdue' : 'checked_out',
      );
    return notifications.subscribeToPress(() => {
      dismissDialog();
      getItemCounts().then(openLoans, showErrorToast);
    });
  }, [notifications, dismissDialog, getItemCounts, navigationRef]);
}

export function AppNavigator() {
  const navigationRef = useNavigationContainerRef();
  const deletionCount = useSelector(selectDeletionCount);
  useNotificationNavigation(navigationRef);

  return (
    <NavigationContainer
      // Deleting all data also discards every open screen and form.
      key={deletionCount}
      ref={navigationRef}
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTES.tabs} component={TabsScreen} />
        <Stack.Screen name={ROUTES.itemEdit} component={ItemEditScreen} />
        <Stack.Screen name={ROUTES.lookup} component={LookupScreen} />
        <Stack.Screen name={ROUTES.checkout} component={CheckoutScreen} />
        <Stack.Screen name={ROUTES.checkin} component={CheckinScreen} />
        <Stack.Screen
          name={ROUTES.sheetDetail}
          component={SheetDetailScreen}
          // A signature stroke must not start iOS's swipe-back gesture.
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name={ROUTES.draftEdit} component={DraftEditScreen} />
        <Stack.Screen name={ROUTES.import} component={ImportScreen} />
        <Stack.Screen name={ROUTES.export} component={ExportScreen} />
        <Stack.Screen name={ROUTES.settings} component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

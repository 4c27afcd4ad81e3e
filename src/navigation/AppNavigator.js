import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { ROUTES } from '../config/routes';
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
import { navigationRef } from '../shell/routing';
import { selectNavigationKey } from '../store/deviceSlice';
import { colors } from '../theme';
import { TabBar } from './TabBar';
import { useNotificationNavigation } from './useNotificationNavigation';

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

export function AppNavigator() {
  const navigationKey = useSelector(selectNavigationKey);
  useNotificationNavigation(navigationRef);

  return (
    <NavigationContainer
      // Deleting all data also discards every open screen and form.
      key={navigationKey}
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

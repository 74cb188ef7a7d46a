import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { RejectedEditToast } from '../components/RejectedEditToast';
import { useLayout } from '../design-system';
import { CatalogueScreen } from '../screens/catalogue/CatalogueScreen';
import { ContextScreen } from '../screens/context/ContextScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DrawsScreen } from '../screens/draws/DrawsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './routes';
import { ScreenRecord } from './ScreenRecord';
import { TabBar } from './TabBar';
import { TabNotices } from './TabNotices';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const { hasSideRail } = useLayout();
  return (
    <>
      <RejectedEditToast />
      <Tabs.Navigator
        screenLayout={({ route, children }) => (
          <ScreenRecord>
            <TabNotices tabName={route.name}>{children}</TabNotices>
          </ScreenRecord>
        )}
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: hasSideRail ? 'left' : 'bottom' }}
      >
        <Tabs.Screen name="Dashboard" component={DashboardScreen} />
        <Tabs.Screen name="Draws" component={DrawsScreen} />
        <Tabs.Screen name="Catalogue" component={CatalogueScreen} />
        <Tabs.Screen name="Context" component={ContextScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
    </>
  );
}

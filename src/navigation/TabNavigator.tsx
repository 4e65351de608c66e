import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {CompassScreen} from '../screens/CompassScreen';
import {LevelScreen} from '../screens/LevelScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {SpeedScreen} from '../screens/SpeedScreen';
import {TripsScreen} from '../screens/TripsScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';
import {ToastLayout} from './ToastLayout';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ToastLayout hasTabBar>{children}</ToastLayout>;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      initialRouteName="Speed"
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      <Tab.Screen name="Compass" component={CompassScreen} />
      <Tab.Screen name="Speed" component={SpeedScreen} />
      <Tab.Screen name="Level" component={LevelScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

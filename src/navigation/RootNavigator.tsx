import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {TripDetailScreen} from '../screens/TripDetailScreen';
import type {RootRoutes} from './routes';
import {TabNavigator} from './TabNavigator';
import {ToastLayout} from './ToastLayout';

const Stack = createNativeStackNavigator<RootRoutes>();

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ToastLayout hasTabBar={false}>{children}</ToastLayout>;
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenLayout={renderScreenLayout}>
        {/* From iOS 26 the back swipe starts anywhere by default, which would capture chart drags. */}
        <Stack.Screen
          name="TripDetail"
          component={TripDetailScreen}
          options={{fullScreenGestureEnabled: false}}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}

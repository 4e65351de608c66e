import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useSetting} from '../hooks/useSetting';
import {FirstLaunchScreen} from '../screens/FirstLaunchScreen';
import {HeadUpDisplayScreen} from '../screens/HeadUpDisplayScreen';
import {LanguageScreen} from '../screens/LanguageScreen';
import {LicensesScreen} from '../screens/LicensesScreen';
import {PermissionsScreen} from '../screens/PermissionsScreen';
import {PrivacyScreen} from '../screens/PrivacyScreen';
import {TripDetailScreen} from '../screens/TripDetailScreen';
import type {RootRoutes} from './routes';
import {StackScreenLayout} from './StackScreenLayout';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function renderScreenLayout({
  route,
  children,
}: {
  route: {name: string};
  children: ReactElement;
}): ReactElement {
  return (
    <StackScreenLayout hasTabBar={route.name === 'Tabs'}>
      {children}
    </StackScreenLayout>
  );
}

export function RootNavigator(): ReactElement {
  const [hasCompletedFirstLaunch] = useSetting('hasCompletedFirstLaunch');
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      {hasCompletedFirstLaunch ? (
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{animation: 'fade'}}
        />
      ) : (
        <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
      )}
      {/* From iOS 26 the back swipe starts anywhere by default, which would capture chart drags. */}
      <Stack.Screen
        name="TripDetail"
        component={TripDetailScreen}
        options={{fullScreenGestureEnabled: false}}
      />
      <Stack.Screen
        name="HeadUpDisplay"
        component={HeadUpDisplayScreen}
        options={{animation: 'fade', autoHideHomeIndicator: true}}
      />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}

import {useState, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ServicesContext} from './hooks/useServices';
import {LaunchGate} from './navigation/LaunchGate';
import {muteStoreInBackground} from './redux/muteStoreInBackground';
import {createAppStore} from './redux/store';
import type {Services} from './services/Services';

/** The entry point supplies the services and the safe area. */
export function App({services}: {services: Services}): ReactElement {
  const [store] = useState(() =>
    muteStoreInBackground(createAppStore(services)),
  );
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <StatusBar barStyle="light-content" />
          <LaunchGate />
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

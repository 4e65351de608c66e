import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {App} from './src/App';
import {createNativeServices} from './src/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

// ios/Rhumb/AppDelegate.swift starts the component of this name.
AppRegistry.registerComponent('Rhumb', () => Root);

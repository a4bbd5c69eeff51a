import {registerRootComponent} from 'expo';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {App} from './App';
import type {Services} from './services/services';

/** Makes `App` the component that the native projects start. */
export function registerApp(services: Services): void {
  registerRootComponent(() => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  ));
}

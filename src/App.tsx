import {type ReactElement, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {i18n} from './assets/strings/i18n';
import {palette} from './assets/theme/tokens';
import {ServicesContext} from './context/ServicesContext';
import {AppShell} from './navigation/AppShell';
import {createAppStore} from './redux/store';
import type {Services} from './services/services';

/** The entry point renders it inside a SafeAreaProvider. */
export function App({services}: {services: Services}): ReactElement {
  const [store] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <AppShell />
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Continues the launch screen until the first screen renders.
  root: {flex: 1, backgroundColor: palette.teal},
});

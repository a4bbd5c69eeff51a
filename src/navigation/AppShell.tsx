import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Snackbar} from '../components/common/Snackbar';
import {useServices} from '../context/ServicesContext';
import {useAppLifecycle} from '../hooks/useAppLifecycle';
import {useTheme} from '../hooks/useTheme';
import {RootStack} from './RootStack';

/** The navigator, and what stays visible across its screens. */
export function AppShell(): ReactElement | null {
  const isReady = useAppLifecycle();
  const {StatusBar} = useServices();
  const {isDark} = useTheme();
  if (!isReady) {
    return null;
  }
  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <StatusBar barStyle="light-content" />
      <RootStack />
      <Snackbar />
    </NavigationContainer>
  );
}

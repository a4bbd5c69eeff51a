import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {Snackbar} from '../components/common/Snackbar';
import {useAppLifecycle} from '../hooks/useAppLifecycle';
import {useTheme} from '../hooks/useTheme';
import {RootStack} from './RootStack';

/** The navigator, and what stays visible across its screens. */
export function AppShell(): ReactElement | null {
  const isReady = useAppLifecycle();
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

import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentProps, ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {MiniPlayerLayout} from '../components/narration/MiniPlayerLayout';
import {useAppSelector} from '../redux/hooks';
import {selectSettings} from '../redux/slices/settingsSlice';
import {CameraScreen} from '../screens/CameraScreen';
import {CreditsScreen} from '../screens/CreditsScreen';
import {GuidanceScreen} from '../screens/GuidanceScreen';
import {HistoryScreen} from '../screens/HistoryScreen';
import {MapScreen} from '../screens/MapScreen';
import {NarrationScreen} from '../screens/NarrationScreen';
import {NearbyScreen} from '../screens/NearbyScreen';
import {OnboardingScreen} from '../screens/OnboardingScreen';
import {PrivacyScreen} from '../screens/PrivacyScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {SourceScreen} from '../screens/SourceScreen';
import {UnlockScreen} from '../screens/UnlockScreen';
import type {RootStackParams} from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

const renderLayout: ComponentProps<typeof Stack.Navigator>['layout'] = ({state, children}) => (
  <MiniPlayerLayout isPlayerOpen={state.routes[state.index].name === 'Narration'}>
    {children}
  </MiniPlayerLayout>
);

export function RootStack(): ReactElement {
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator layout={renderLayout} screenOptions={{headerShown: false, animation}}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Nearby" component={NearbyScreen} />
          <Stack.Screen name="Map" component={MapScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="Source" component={SourceScreen} />
          <Stack.Screen name="Unlock" component={UnlockScreen} />
          <Stack.Screen name="Guidance" component={GuidanceScreen} />
          <Stack.Screen name="Narration" component={NarrationScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}

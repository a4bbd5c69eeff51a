import '@expo/metro-runtime';
import {setWasmUrl} from '@lottiefiles/dotlottie-react';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {registerRootComponent} from 'expo';
import {Asset} from 'expo-asset';
import {loadAsync} from 'expo-font';
import * as sqlite from 'expo-sqlite';
import {App} from '../../src/App';
import {FONT_ASSETS} from '../../src/assets/fonts';
import {persistedSettings} from '../../src/services/storage/persistedSettings';
import {DEFAULT_API_URL} from '../server/address';
import {applyPreset, FRESH_INSTALL} from '../simulation/applyPreset';
import {createSimulation, type Simulation} from '../simulation/createSimulation';
import {resumeBilling} from '../simulation/resumeBilling';
import {createBrowserSpeech} from './browserSpeech';
import {PhoneScreen, PreviewStatusBar} from './PhoneScreen';
import {SIMULATION_READY_EVENT} from './previewWindow';
import {suppressDragClicks} from './suppressDragClicks';

// Without it, Lottie requests its player from a public CDN.
setWasmUrl(Asset.fromModule(require('@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm')).uri);

/** A reload keeps the app's storage, so the stand-ins take the state that matches it. */
async function resumeSimulation(simulation: Simulation): Promise<void> {
  const settings = await persistedSettings.read(AsyncStorage);
  if (!settings?.onboarded) {
    await applyPreset(simulation, FRESH_INSTALL);
  }
  await resumeBilling(simulation.billing, AsyncStorage);
}

async function startPreview(): Promise<void> {
  const apiBaseUrl = new URLSearchParams(location.search).get('api') ?? DEFAULT_API_URL;
  const simulation = createSimulation(apiBaseUrl, {
    keyValueStore: AsyncStorage,
    loadFonts: () => loadAsync(FONT_ASSETS),
    speech: createBrowserSpeech(),
    sqlite,
  });
  simulation.services.StatusBar = PreviewStatusBar;
  // expo-sqlite's web worker initialises twice when its first two databases open together.
  await sqlite.openDatabaseAsync(':memory:');
  await (window.preset ? applyPreset(simulation, window.preset) : resumeSimulation(simulation));
  await window.arrangeSimulation?.(simulation);
  window.simulation = simulation;
  window.parent.dispatchEvent(new CustomEvent(SIMULATION_READY_EVENT, {detail: simulation}));

  registerRootComponent(() => (
    <PhoneScreen>
      <App services={simulation.services} />
    </PhoneScreen>
  ));
}

suppressDragClicks();
startPreview();

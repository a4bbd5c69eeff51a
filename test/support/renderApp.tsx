import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {applyPreset} from '../../dev/simulation/applyPreset';
import {createSimulation} from '../../dev/simulation/createSimulation';
import {App} from '../../src/App';
import {FakeKeyValueStore} from '../fakes/FakeKeyValueStore';
import {FakeSpeech} from '../fakes/FakeSpeech';
import {FakeSqlite} from '../fakes/FakeSqlite';
import {PHONE_METRICS} from './phoneMetrics';

const simulations = [];

// A pending timeout would keep the test process from exiting.
afterEach(() => simulations.splice(0).forEach(({billing}) => billing.failUnansweredCalls()));

async function launchApp(services, onRender) {
  // Sensors and a real server update the app at any time, which no act() can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('button');
}

/**
 * Renders the whole app on simulated devices, against the real server with the seed town.
 * `arrange` receives the simulation before launch, and `onRender` is called on each React commit.
 * The other options are a `Preset`.
 */
export async function renderApp({
  apiBaseUrl = process.env.SEED_API_URL,
  arrange = () => {},
  onRender = () => {},
  ...preset
} = {}) {
  const simulation = createSimulation(apiBaseUrl, {
    keyValueStore: new FakeKeyValueStore(),
    loadFonts: async () => {},
    speech: new FakeSpeech(),
    sqlite: new FakeSqlite(),
  });
  simulations.push(simulation);
  // The drawing is thousands of elements that no query needs.
  simulation.services.camera.CameraView = () => null;
  await applyPreset(simulation, preset);
  await arrange(simulation);
  await launchApp(simulation.services, onRender);

  return {
    ...simulation,
    updateDevice: changes => act(async () => simulation.device.updateState(changes)),
    /** Starts the app again on the same storage. */
    async relaunch() {
      screen.unmount();
      await launchApp(simulation.services, onRender);
    },
  };
}

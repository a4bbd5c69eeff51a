import {StatusBar} from 'react-native';
import {createHttpApi} from '../../src/services/api/createHttpApi';
import type {Services} from '../../src/services/services';
import {FakeBilling} from '../../test/fakes/FakeBilling';
import {FakeIntroModel} from '../../test/fakes/FakeIntroModel';
import {createSimulatedCamera} from './camera/simulatedCamera';
import {RouteWalker} from './RouteWalker';
import {createSimulatedApi} from './simulatedApi';
import {SimulatedBackgroundSession} from './simulatedBackgroundSession';
import {SimulatedDevice} from './SimulatedDevice';
import {SimulatedKeepAwake} from './simulatedKeepAwake';
import {createSimulatedPermissions} from './simulatedPermissions';
import {createSimulatedCompass, createSimulatedLocation} from './simulatedSensors';
import {createSimulatedWebView} from './SimulatedWebView';

/** The services that differ between the hosts of a simulation: a browser, a phone and Jest. */
export type HostServices = Pick<Services, 'keyValueStore' | 'loadFonts' | 'speech' | 'sqlite'>;

/** A complete set of stand-ins, with the objects that control them. */
export interface Simulation {
  device: SimulatedDevice;
  billing: FakeBilling;
  introModel: FakeIntroModel;
  routeWalker: RouteWalker;
  services: Services;
}

export function createSimulation(apiBaseUrl: string, hostServices: HostServices): Simulation {
  const device = new SimulatedDevice();
  const routeWalker = new RouteWalker(device);
  const billing = new FakeBilling();
  const introModel = new FakeIntroModel();
  const services: Services = {
    api: createSimulatedApi(device, createHttpApi(apiBaseUrl), routeWalker),
    backgroundSession: new SimulatedBackgroundSession(),
    billing,
    camera: createSimulatedCamera(device),
    compass: createSimulatedCompass(device),
    haptics: {playFeedback: feedback => device.requests.push(`haptic:${feedback}`)},
    introModel,
    keepAwake: new SimulatedKeepAwake(),
    language: 'en',
    location: createSimulatedLocation(device),
    network: {
      watchConnectivity: onChange =>
        device.watchState(['isOnline'], state => onChange(state.isOnline)),
    },
    permissions: createSimulatedPermissions(device),
    StatusBar,
    WebView: createSimulatedWebView(device),
    ...hostServices,
  };
  return {device, billing, introModel, routeWalker, services};
}

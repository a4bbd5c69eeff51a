// The preview's stand-ins on a phone or simulator, in the seed town. The dev menu moves the device.
import {DevSettings} from 'react-native';
import Config from 'react-native-config';
import {registerApp} from '../src/registerApp';
import {createDeviceServices} from '../src/services/createDeviceServices';
import {VIEWPOINTS} from './seed/viewpoints';
import {DEFAULT_API_URL} from './server/address';
import {createSimulation} from './simulation/createSimulation';
import {moveDevice, turnDevice} from './simulation/movement';
import {resumeBilling} from './simulation/resumeBilling';

const apiBaseUrl = Config.API_BASE_URL || DEFAULT_API_URL;
const {keyValueStore, loadFonts, speech, sqlite} = createDeviceServices(apiBaseUrl);
const {billing, device, services} = createSimulation(apiBaseUrl, {
  keyValueStore,
  loadFonts,
  speech,
  sqlite,
});

DevSettings.addMenuItem('Turn left', () => turnDevice(device, -30, 0));
DevSettings.addMenuItem('Turn right', () => turnDevice(device, 30, 0));
DevSettings.addMenuItem('Walk 30 m', () => moveDevice(device, 0, 30));
for (const [name, viewpoint] of Object.entries(VIEWPOINTS)) {
  DevSettings.addMenuItem(`Go to ${name}`, () => device.updateState(viewpoint));
}

resumeBilling(billing, keyValueStore);
registerApp(services);

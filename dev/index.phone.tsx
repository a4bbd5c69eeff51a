// The phone's own sensors, with a stand-in for the store.
import Config from 'react-native-config';
import {registerApp} from '../src/registerApp';
import {createDeviceServices} from '../src/services/createDeviceServices';
import {FakeBilling} from '../test/fakes/FakeBilling';
import {DEFAULT_API_URL} from './server/address';
import {resumeBilling} from './simulation/resumeBilling';

const services = createDeviceServices(Config.API_BASE_URL || DEFAULT_API_URL);
const billing = new FakeBilling();

resumeBilling(billing, services.keyValueStore);
registerApp({...services, billing});

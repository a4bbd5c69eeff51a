import Config from 'react-native-config';
import {registerApp} from './src/registerApp';
import {createDeviceServices} from './src/services/createDeviceServices';

if (!Config.API_BASE_URL) {
  throw new Error('API_BASE_URL is empty. Set it in .env (see .env.example) and rebuild the app.');
}

registerApp(createDeviceServices(Config.API_BASE_URL));

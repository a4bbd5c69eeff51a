import type {ComponentType} from 'react';
import type {Billing} from './device/billing';
import type {Camera} from './device/camera';
import type {Compass} from './device/compass';
import type {Haptics} from './device/haptics';
import type {IntroModel} from './device/introModel';
import type {Location} from './device/location';
import type {Network} from './device/network';
import type {Permissions} from './device/permissions';
import type {WebViewProps} from './device/webView';
import type {KeyValueStore} from './storage/keyValueStore';
import type {Sqlite} from './storage/sqlite';

/** Every outside dependency. An entry point builds one and passes it to `App`. */
export interface Services {
  billing: Billing;
  camera: Camera;
  compass: Compass;
  haptics: Haptics;
  introModel: IntroModel;
  keyValueStore: KeyValueStore;
  /** The ISO 639 code of the phone's language. */
  language: string;
  loadFonts(): Promise<void>;
  location: Location;
  network: Network;
  permissions: Permissions;
  sqlite: Sqlite;
  WebView: ComponentType<WebViewProps>;
}

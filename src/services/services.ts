import type {ComponentType} from 'react';
import type {StatusBarProps} from 'react-native';
import type {Api} from './api/api';
import type {BackgroundSession} from './device/backgroundSession';
import type {Billing} from './device/billing';
import type {Camera} from './device/camera';
import type {Compass} from './device/compass';
import type {Haptics} from './device/haptics';
import type {IntroModel} from './device/introModel';
import type {KeepAwake} from './device/keepAwake';
import type {Location} from './device/location';
import type {TileMap} from './device/map';
import type {Network} from './device/network';
import type {Permissions} from './device/permissions';
import type {Speech} from './device/speech';
import type {WebViewProps} from './device/webView';
import type {KeyValueStore} from './storage/keyValueStore';
import type {Sqlite} from './storage/sqlite';

/** Every outside dependency. An entry point builds one and passes it to `App`. */
export interface Services {
  api: Api;
  backgroundSession: BackgroundSession;
  billing: Billing;
  camera: Camera;
  compass: Compass;
  haptics: Haptics;
  introModel: IntroModel;
  keepAwake: KeepAwake;
  keyValueStore: KeyValueStore;
  /** The ISO 639 code of the phone's language. */
  language: string;
  loadFonts(): Promise<void>;
  location: Location;
  network: Network;
  permissions: Permissions;
  speech: Speech;
  sqlite: Sqlite;
  StatusBar: ComponentType<Pick<StatusBarProps, 'barStyle'>>;
  /** Absent on Android builds without a Google Maps key. */
  TileMap?: TileMap;
  WebView: ComponentType<WebViewProps>;
}

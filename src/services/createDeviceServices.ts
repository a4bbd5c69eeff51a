import * as notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as audio from 'expo-audio';
import {loadAsync} from 'expo-font';
import * as keepAwake from 'expo-keep-awake';
import {getLocales} from 'expo-localization';
import * as speech from 'expo-speech';
import * as sqlite from 'expo-sqlite';
import {Linking, Platform, StatusBar} from 'react-native';
import backgroundActions from 'react-native-background-actions';
import Config from 'react-native-config';
import * as iap from 'react-native-iap';
import permissions from 'react-native-permissions';
import {HeadingAccuracy} from '../../modules/heading-accuracy';
import {NativeIntroModel} from '../../modules/intro-model';
import {IosLocation} from '../../modules/ios-location';
import {FONT_ASSETS} from '../assets/fonts';
import {createHttpApi} from './api/createHttpApi';
import {createAndroidPermissions} from './device/androidPermissions';
import {createDeviceCompass} from './device/deviceCompass';
import {createDeviceIntroModel} from './device/deviceIntroModel';
import {expoHaptics} from './device/expoHaptics';
import {createExpoSpeech} from './device/expoSpeech';
import {createGeolocationLocation} from './device/geolocationLocation';
import {IncognitoWebView} from './device/IncognitoWebView';
import {createIosPermissions} from './device/iosPermissions';
import {createNetInfoNetwork} from './device/netInfoNetwork';
import {createNotifeeBackgroundSession} from './device/notifeeBackgroundSession';
import {ReactNativeMap} from './device/ReactNativeMap';
import {createStoreBilling} from './device/storeBilling';
import {visionCamera} from './device/visionCamera';
import type {Services} from './services';

/** Builds the real services. It imports native code, so only a phone entry point may import it. */
export function createDeviceServices(apiBaseUrl: string): Services {
  const [locale] = getLocales();
  const hasTileMap = Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
  return {
    api: createHttpApi(apiBaseUrl),
    backgroundSession: createNotifeeBackgroundSession({
      backgroundActions,
      notifee,
      platform: Platform.OS,
    }),
    billing: createStoreBilling(iap),
    camera: visionCamera,
    compass: createDeviceCompass(HeadingAccuracy),
    haptics: expoHaptics,
    introModel: createDeviceIntroModel(NativeIntroModel, Platform.OS),
    keepAwake,
    keyValueStore: AsyncStorage,
    language: locale.languageCode ?? 'en',
    loadFonts: () => loadAsync(FONT_ASSETS),
    location: createGeolocationLocation(Geolocation, IosLocation),
    network: createNetInfoNetwork(NetInfo),
    permissions: IosLocation
      ? createIosPermissions(permissions, IosLocation)
      : createAndroidPermissions(permissions, Linking),
    speech: createExpoSpeech({speech, audio, platform: Platform.OS, region: locale.regionCode}),
    sqlite,
    TileMap: hasTileMap ? ReactNativeMap : undefined,
    StatusBar,
    WebView: IncognitoWebView,
  };
}

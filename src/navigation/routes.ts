import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Place} from '../models/place';
import type {BestSource} from '../models/source';

/** The locked action that a free user asked for. */
export interface ExplorerIntent {
  screen: 'Guidance' | 'Narration';
  place: Place;
}

export type RootStackParams = {
  Onboarding: undefined;
  Camera: undefined;
  Nearby: undefined;
  Map: undefined;
  History: undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
  /** `storedSource` is shown when the page cannot be loaded. */
  Source: {title: string; url: string; storedSource?: BestSource};
  Unlock: {intent?: ExplorerIntent};
  Guidance: {place: Place};
  /** `keepsPlayback` shows the current story as it is, playing or not. */
  Narration: {place: Place; keepsPlayback?: boolean};
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Place} from '../models/place';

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
  Source: {title: string; url: string};
  Unlock: {intent?: ExplorerIntent};
  Guidance: {place: Place};
  Narration: {place: Place};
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

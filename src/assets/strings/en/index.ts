import {camera} from './camera';
import {common} from './common';
import {credits} from './credits';
import {guidance} from './guidance';
import {history} from './history';
import {location} from './location';
import {map} from './map';
import {narration} from './narration';
import {nearby} from './nearby';
import {onboarding} from './onboarding';
import {place} from './place';
import {privacy} from './privacy';
import {settings} from './settings';
import {storage} from './storage';
import {unlock} from './unlock';

export const en = {
  camera,
  common,
  credits,
  guidance,
  history,
  location,
  map,
  narration,
  nearby,
  onboarding,
  place,
  privacy,
  settings,
  storage,
  unlock,
};

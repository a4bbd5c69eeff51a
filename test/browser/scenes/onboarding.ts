import {FRESH_INSTALL} from '../../../dev/simulation/applyPreset';
import {pressButton, waitForText} from '../support/actions';

export const scenes = [
  {name: 'onboarding', preset: FRESH_INSTALL, act: page => waitForText(page, 'Point. Know. Go.')},
  {
    name: 'onboarding-camera-allowed',
    preset: FRESH_INSTALL,
    act: page => pressButton(page, 'Allow camera'),
  },
  {
    name: 'onboarding-declined',
    preset: {...FRESH_INSTALL, device: {permissions: {camera: 'blocked', location: 'approximate'}}},
    act: page => waitForText(page, 'still work'),
  },
];

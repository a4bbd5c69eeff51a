import {createViewpoint, VIEWPOINTS} from '../../../dev/seed/viewpoints';
import {
  findButton,
  pressButton,
  updateDevice,
  waitForLabels,
  waitForText,
} from '../support/actions';

function buildLabelScene(name, device, isExplorer = true) {
  return {name: `camera-${name}`, preset: {device, isExplorer}, act: waitForLabels};
}

function buildStatusScene(name, device, text) {
  return {name: `camera-${name}`, preset: {device}, act: page => waitForText(page, text)};
}

export const scenes = [
  buildLabelScene('explorer', VIEWPOINTS.fort),
  buildLabelScene('free', VIEWPOINTS.column, false),
  buildLabelScene('crowded', createViewpoint(-400, -300, 55)),
  buildLabelScene('long-names', createViewpoint(300, -160, 292)),
  buildLabelScene('tilted', {...VIEWPOINTS.fort, pitchDeg: 16, rollDeg: 15}),
  {
    name: 'camera-no-candidate',
    preset: {device: {...VIEWPOINTS.memorial, headingDeg: 200}},
    async act(page) {
      await waitForLabels(page);
      await pressButton(page, /^Identify$/);
      await waitForText(page, 'No landmark this way');
    },
  },
  {
    name: 'camera-heading-corrected',
    preset: {device: {accuracyM: 40}},
    async act(page) {
      await waitForLabels(page);
      await page.mouse.move(30, 420);
      await page.mouse.down();
      await page.mouse.move(110, 420, {steps: 8});
      await page.mouse.up();
      await findButton(page, 'Reset the compass adjustment').waitFor();
    },
  },
  {
    name: 'camera-calibration',
    async act(page) {
      await waitForLabels(page);
      await updateDevice(page, {headingAccuracyDeg: 45});
      await waitForText(page, 'Wave phone in a figure-eight');
    },
  },
  buildStatusScene('locating', {hasPositionSignal: false}, 'Finding your position'),
  buildStatusScene('offline', {isOnline: false}, 'no cached places here'),
  buildStatusScene('not-covered', VIEWPOINTS.uncovered, 'no map data here'),
  buildStatusScene(
    'location-denied',
    {permissions: {camera: 'granted', location: 'denied'}},
    'Yonder needs your location',
  ),
  buildStatusScene(
    'location-approximate',
    {permissions: {camera: 'granted', location: 'approximate'}},
    'Your location is approximate',
  ),
  buildStatusScene('location-off', {areLocationServicesEnabled: false}, 'Location is switched off'),
  buildStatusScene(
    'denied',
    {permissions: {camera: 'blocked', location: 'granted'}},
    'Yonder needs your camera',
  ),
];

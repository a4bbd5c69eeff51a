import {createViewpoint, VIEWPOINTS} from '../../../dev/seed/viewpoints';
import {
  findButton,
  findText,
  openFromNearby,
  pressButton,
  updateDevice,
  waitForText,
  walkRoute,
} from '../support/actions';

const PIER_PRESET = {isExplorer: true, device: VIEWPOINTS.pier};

async function openGuidance(page, placeName = 'Long Pier') {
  await openFromNearby(page, placeName);
  await pressButton(page, 'Walk there');
}

async function startWalk(page, placeName) {
  await openGuidance(page, placeName);
  await waitForText(page, /^\d+\smin$/);
}

function buildFailureScene(name, arrange, expectedText) {
  return {
    name: `guidance-failed-${name}`,
    preset: PIER_PRESET,
    arrange,
    async act(page) {
      await openGuidance(page);
      await waitForText(page, expectedText);
    },
  };
}

function buildDeviceScene(name, changes, expectedText) {
  return {
    name: `guidance-${name}`,
    preset: PIER_PRESET,
    async act(page) {
      await startWalk(page);
      await updateDevice(page, changes);
      await findText(page, expectedText).waitFor({timeout: 60_000});
    },
  };
}

export const scenes = [
  {
    name: 'guidance-routing',
    preset: PIER_PRESET,
    arrange: ({services}) => (services.api.fetchRoute = () => new Promise(() => {})),
    async act(page) {
      await openGuidance(page);
      await waitForText(page, 'Finding your route');
    },
  },
  {
    name: 'guidance-start',
    preset: {isExplorer: true, device: createViewpoint(0, 30, 0, -6)},
    act: page => startWalk(page, 'Fort Halcyon'),
  },
  {
    name: 'guidance-turn',
    preset: PIER_PRESET,
    async act(page) {
      await startWalk(page, 'Signal Tower');
      await walkRoute(page, 195);
    },
  },
  {
    name: 'guidance-long-name-imperial',
    preset: {...PIER_PRESET, settings: {units: 'imperial'}},
    act: page => startWalk(page, 'Museum of Navigation'),
  },
  buildDeviceScene('facing-away', {headingDeg: 200}, 'Stop'),
  buildDeviceScene('phone-lowered', {pitchDeg: -70}, 'Stop'),
  buildDeviceScene('weak-signal', {accuracyM: 60}, 'Weak GPS signal'),
  buildDeviceScene('location-off', {areLocationServicesEnabled: false}, 'Location is switched off'),
  buildDeviceScene('failed-location-lost', {hasPositionSignal: false}, 'Your position was lost'),
  {
    name: 'guidance-camera-denied',
    preset: {
      ...PIER_PRESET,
      device: {...VIEWPOINTS.pier, permissions: {camera: 'denied', location: 'granted'}},
    },
    async act(page) {
      await startWalk(page);
      await waitForText(page, 'The camera is off');
    },
  },
  {
    name: 'guidance-rerouting',
    preset: PIER_PRESET,
    async act(page) {
      await startWalk(page);
      await page.evaluate(() => {
        window.simulation.services.api.fetchRoute = () => new Promise(() => {});
      });
      await updateDevice(page, VIEWPOINTS.column);
      await waitForText(page, 'Finding a new route');
    },
  },
  {
    name: 'guidance-beyond-the-path',
    preset: PIER_PRESET,
    async act(page) {
      await startWalk(page, 'Glacis Green');
      await walkRoute(
        page,
        await page.evaluate(() => window.simulation.routeWalker.track.pathEndM),
      );
      await findButton(page, 'I’m there').waitFor();
    },
  },
  {
    name: 'guidance-arrived',
    preset: PIER_PRESET,
    async act(page) {
      await startWalk(page, 'Mariners');
      await walkRoute(page, 117);
      await findButton(page, 'Listen to its story').waitFor();
    },
  },
  buildFailureScene(
    'no-route',
    ({services}) => (services.api.fetchRoute = async () => ({kind: 'routeNotFound'})),
    'No walking route found',
  ),
  buildFailureScene(
    'offline',
    ({services}) => (services.api.fetchRoute = async () => ({kind: 'unreachable'})),
    'Couldn’t load a route',
  ),
  buildFailureScene(
    'too-far',
    ({services}) => (services.api.fetchRoute = async () => ({kind: 'routeTooLong'})),
    'Too far to walk',
  ),
  buildFailureScene(
    'area-loading',
    ({services}) => (services.api.fetchRoute = async () => ({kind: 'areaLoading'})),
    'The map here is still loading',
  ),
];

import {VIEWPOINTS} from '../../../dev/seed/viewpoints';
import {findButton, pressButton, waitForText} from '../support/actions';

const LOCATION_DENIED = {device: {permissions: {camera: 'granted', location: 'denied'}}};

async function openMap(page) {
  await pressButton(page, /^Nearby$/);
  await pressButton(page, 'Open the map');
}

async function openTownMap(page) {
  await openMap(page);
  await findButton(page, 'Download this area').waitFor();
}

async function searchMap(page, query) {
  await pressButton(page, 'Find a city or place');
  await page.getByRole('textbox').fill(query);
}

async function pressRepeatedly(page, name, pressCount) {
  for (let index = 0; index < pressCount; index++) {
    await pressButton(page, name);
  }
}

function buildTownScene(name, act, arrange?) {
  return {name: `map-${name}`, arrange, act: page => openTownMap(page).then(() => act(page))};
}

function buildWorldScene(name, act) {
  return {
    name: `map-${name}`,
    preset: LOCATION_DENIED,
    act: page => openMap(page).then(() => act(page)),
  };
}

export const scenes = [
  {name: 'map', act: openTownMap},
  buildTownScene('street', page => pressButton(page, 'Zoom in')),
  buildTownScene('clusters', page => pressRepeatedly(page, 'Zoom out', 2)),
  buildTownScene('place', page => pressButton(page, 'Fort Halcyon, Fort')),
  buildTownScene('search', page => searchMap(page, 'salt')),
  buildTownScene('search-no-match', page => searchMap(page, 'atlantis')),
  buildTownScene(
    'downloading',
    page => pressButton(page, 'Download this area'),
    ({services}) => {
      services.api.fetchSources = () => new Promise(() => {});
    },
  ),
  buildTownScene('downloaded', async page => {
    await pressButton(page, 'Download this area');
    await waitForText(page, 'Available offline');
  }),
  buildWorldScene('world', page => waitForText(page, 'Tap a city')),
  buildWorldScene('continent', page => pressRepeatedly(page, 'Zoom in', 2)),
  buildWorldScene('cities', page => searchMap(page, '')),
  buildWorldScene('location-denied', page => pressButton(page, 'Show my position')),
  {name: 'map-offline', preset: {device: {isOnline: false}}, act: openMap},
  {name: 'map-not-covered', preset: {device: VIEWPOINTS.uncovered}, act: openMap},
];

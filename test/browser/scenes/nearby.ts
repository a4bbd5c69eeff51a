import {VIEWPOINTS} from '../../../dev/seed/viewpoints';
import {pressButton, waitForText} from '../support/actions';

async function openNearby(page, expectedText = 'Mariners') {
  await pressButton(page, /^Nearby$/);
  await waitForText(page, expectedText);
}

async function searchNearby(page, query) {
  await openNearby(page);
  await pressButton(page, 'Search by name');
  await page.getByRole('textbox').fill(query);
}

function buildStateScene(name, device, expectedText) {
  return {name: `nearby-${name}`, preset: {device}, act: page => openNearby(page, expectedText)};
}

const withLocation = location => ({permissions: {camera: 'granted', location}});

export const scenes = [
  {name: 'nearby', act: page => openNearby(page)},
  {
    name: 'nearby-long-and-non-latin-names',
    preset: {settings: {units: 'imperial'}},
    async act(page) {
      await openNearby(page);
      await pressButton(page, 'Buildings');
    },
  },
  {name: 'nearby-search', act: page => searchNearby(page, 'mem')},
  {name: 'nearby-search-no-match', act: page => searchNearby(page, 'colosseum')},
  {
    name: 'nearby-loading',
    arrange: ({services}) => {
      services.api.fetchPlaces = async () => ({kind: 'areaLoading', retryAfterMs: 60_000});
    },
    act: page => openNearby(page, /^Places within/),
  },
  buildStateScene('no-position', {hasPositionSignal: false}, /^Places within/),
  buildStateScene('empty', VIEWPOINTS.openSea, 'No named places within 2 km'),
  buildStateScene('offline', {isOnline: false}, 'back online'),
  buildStateScene('not-covered', VIEWPOINTS.uncovered, 'explore other areas'),
  buildStateScene('location-denied', withLocation('denied'), /^Places within/),
  buildStateScene('location-approximate', withLocation('approximate'), /^Places within/),
  buildStateScene('location-off', {areLocationServicesEnabled: false}, /^Places within/),
];

import {VIEWPOINTS} from '../../../dev/seed/viewpoints';
import {
  findButton,
  openFromNearby,
  pressButton,
  updateDevice,
  waitForLabels,
  waitForText,
} from '../support/actions';

async function identifyAimedPlace(page) {
  await waitForLabels(page);
  await pressButton(page, /^Identify$/);
  await waitForText(page, 'Source: ');
}

const pressLink = (page, name) => page.getByRole('link', {name}).filter({visible: true}).click();

function buildNearbyScene(name, placeName) {
  return {name: `place-${name}`, act: page => openFromNearby(page, placeName)};
}

export const scenes = [
  {name: 'place-identified', preset: {isExplorer: true}, act: identifyAimedPlace},
  {name: 'place-locked', preset: {device: VIEWPOINTS.column}, act: identifyAimedPlace},
  {
    name: 'place-generated-saved',
    preset: {isExplorer: true},
    arrange: simulation => (simulation.introModel.isAvailable = true),
    async act(page) {
      await identifyAimedPlace(page);
      await waitForText(page, 'Written on this phone');
      await pressButton(page, /^Save$/);
    },
  },
  {
    name: 'place-deleted',
    preset: {device: VIEWPOINTS.emptySquare},
    async act(page) {
      await identifyAimedPlace(page);
      await pressButton(page, 'Delete from history');
      await findButton(page, 'Undo').waitFor();
    },
  },
  {
    name: 'place-pending',
    arrange: ({services: {api}}) => {
      const {fetchSources} = api;
      api.fetchSources = async (...parameters) => {
        const {value} = await fetchSources(...parameters);
        return {kind: 'ok', value: {...value, hasPendingSources: true}};
      };
    },
    async act(page) {
      await openFromNearby(page, 'Pilots');
      await waitForText(page, 'Looking for a fuller story');
    },
  },
  {
    name: 'place-no-position',
    async act(page) {
      await openFromNearby(page, 'Ropewalk');
      await updateDevice(page, {areLocationServicesEnabled: false});
    },
  },
  {
    name: 'place-park-authority',
    arrange: ({services: {api}}) => {
      const {fetchSources} = api;
      const license = 'Public domain (no claim to original U.S. Government works)';
      api.fetchSources = async (...parameters) => {
        const {value} = await fetchSources(...parameters);
        return {kind: 'ok', value: {...value, sources: [{...value.sources[0], license}]}};
      };
    },
    async act(page) {
      await openFromNearby(page, 'Ropewalk');
      await waitForText(page, 'no claim to original');
    },
  },
  buildNearbyScene('long-name', 'Museum of Navigation'),
  buildNearbyScene('non-latin', 'Часовня'),
  {
    name: 'source-page',
    async act(page) {
      await identifyAimedPlace(page);
      await pressLink(page, 'Read the full article');
      await waitForText(page, 'Web page');
    },
  },
  {
    name: 'source-loading',
    arrange: ({services}) => (services.WebView = () => null),
    async act(page) {
      await identifyAimedPlace(page);
      await pressLink(page, 'Read the full article');
    },
  },
  {
    name: 'source-offline',
    async act(page) {
      await identifyAimedPlace(page);
      // The model is asked once the full source has arrived.
      await page.waitForFunction(() => window.simulation.introModel.sourceTexts.length > 0);
      await updateDevice(page, {isOnline: false});
      await pressLink(page, 'Read the full article');
      await waitForText(page, 'this is the copy');
    },
  },
  {
    name: 'source-failed',
    async act(page) {
      await identifyAimedPlace(page);
      await updateDevice(page, {isOnline: false});
      await pressLink(page, /^Licence/);
      await waitForText(page, 'This page didn’t load');
    },
  },
];

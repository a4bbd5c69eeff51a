import {act, fireEvent, screen, userEvent, waitFor, within} from '@testing-library/react-native';
import {createViewpoint, VIEWPOINTS} from '../../dev/seed/viewpoints';
import {
  listHistoryNames,
  listNearbyRows,
  openHistoryWith,
  openNearby,
  performGesture,
  pressButton,
  swipeRow,
} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

const LOCATION_DENIED = {permissions: {camera: 'granted', location: 'denied'}};
const FORT_PIN = 'Fort Halcyon, Fort';

async function searchNearby(query) {
  await pressButton('Search by name');
  fireEvent.changeText(screen.getByPlaceholderText('Search by name'), query);
}

async function openMap() {
  await pressButton('Nearby');
  await pressButton('Open the map');
}

async function searchMap(query) {
  await pressButton('Find a city or place');
  fireEvent.changeText(screen.getByPlaceholderText('Find a city or place'), query);
}

async function goToSeedTown() {
  await searchMap('47.5, -12.5');
  await pressButton(/Go to these coordinates/);
}

describe('Nearby', () => {
  test('lists the containing square as "Here", then places by distance', async () => {
    await renderApp();

    await openNearby();

    const [first, ...others] = listNearbyRows();
    const distancesM = others.map(label => Number(label.match(/(\d+) m$/)[1]));
    expect(first).toBe('Saltmarket Square, Square, Here');
    expect(distancesM.length).toBeGreaterThan(5);
    expect(distancesM).toEqual([...distancesM].sort((near, far) => near - far));
  });

  test('shows one category when its chip is pressed', async () => {
    await renderApp();
    await openNearby();

    await pressButton('Lighthouses');

    expect(listNearbyRows()).toEqual([
      expect.stringMatching(/ Light, Lighthouse, /),
      expect.stringMatching(/ Light, Lighthouse, /),
    ]);
  });

  test('filters by name', async () => {
    await renderApp();
    await openNearby();

    await searchNearby('hálcyon');

    expect(listNearbyRows()).toEqual(['Fort Halcyon, Fort, 200 m']);
  });

  test('offers the whole list again when nothing matches', async () => {
    await renderApp();
    await openNearby();
    await searchNearby('colosseum');

    await pressButton('Show all places');

    expect(listNearbyRows()[0]).toMatch(/^Saltmarket Square/);
  });

  test('updates a distance as the user walks', async () => {
    const app = await renderApp();
    await openNearby();

    await app.updateDevice(createViewpoint(0, 100, 0));

    expect(
      await screen.findByRole('button', {name: 'Fort Halcyon, Fort, 100 m'}),
    ).toBeOnTheScreen();
  });

  test('points right at a western place while the user faces south', async () => {
    await renderApp({device: {...VIEWPOINTS.column, headingDeg: 180}});

    await openNearby();

    const row = within(screen.getByRole('button', {name: /^Mariners' Column, Monument/}));
    await waitFor(() =>
      expect(row.getByTestId('direction-arrow')).toHaveAnimatedStyle({
        transform: [{rotate: '90deg'}],
      }),
    );
  });

  test.each([
    ['No named places within 2 km', VIEWPOINTS.openSea],
    ['Yonder has no map data here yet', VIEWPOINTS.uncovered],
    ['Offline — no cached places here', {isOnline: false}],
    ['Location is switched off', {areLocationServicesEnabled: false}],
    ['Your location is approximate', {permissions: {camera: 'granted', location: 'approximate'}}],
  ])('says "%s" in place of the list', async (title, device) => {
    await renderApp({device});

    await pressButton('Nearby');

    expect(await screen.findByRole('header', {name: title})).toBeOnTheScreen();
  });

  test('shows the list once the user allows location', async () => {
    await renderApp({device: LOCATION_DENIED});
    await pressButton('Nearby');

    await pressButton('Allow location');

    expect(await screen.findByText(/^\d+ places within 2 km$/)).toBeOnTheScreen();
  });

  test('opens a Place sheet with the camera denied', async () => {
    await renderApp({device: {permissions: {camera: 'blocked', location: 'granted'}}});
    await openNearby();

    await pressButton(/^Town Hall, /);

    expect(await screen.findByText(/^Source: /)).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('starts at the user’s position', async () => {
    await renderApp();

    await openMap();

    expect(await screen.findByRole('button', {name: FORT_PIN})).toBeOnTheScreen();
  });

  test('shows the places to the north after a drag downwards', async () => {
    await renderApp();
    await openMap();
    await screen.findByRole('button', {name: FORT_PIN});

    await performGesture('map-pan', {translationY: 500});

    expect(await screen.findByRole('button', {name: /^Gull Point Light/})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Town Hall/})).toBeNull();
  });

  test('shows cities after a pinch out to the world', async () => {
    await renderApp();
    await openMap();
    await screen.findByRole('button', {name: FORT_PIN});

    await performGesture('map-pinch', {scale: 2 ** -14, focalX: 195, focalY: 422});

    expect(await screen.findByRole('button', {name: 'Paris'})).toBeOnTheScreen();
  });

  test('splits a cluster when it is pressed', async () => {
    await renderApp();
    await openMap();
    await pressButton('Zoom out');
    await pressButton('Zoom out');
    const [cluster] = await screen.findAllByRole('button', {name: / and \d+ more$/});
    const name = cluster.props.accessibilityLabel;

    await userEvent.press(cluster);

    expect(screen.queryByRole('button', {name})).toBeNull();
  });

  test('returns to the user from another city', async () => {
    await renderApp();
    await openMap();
    await searchMap('paris');
    await pressButton('Paris, France');
    await screen.findByText('Yonder has no map data here yet');

    await pressButton('Show my position');

    expect(await screen.findByRole('button', {name: FORT_PIN})).toBeOnTheScreen();
  });

  test('replaces the platform’s map with its own when the connection drops', async () => {
    const TileMap = () => null;
    const app = await renderApp({arrange: ({services}) => Object.assign(services, {TileMap})});
    await openMap();
    await screen.findByRole('button', {name: 'Download this area'});
    expect(screen.UNSAFE_queryByType(TileMap)).not.toBeNull();

    await app.updateDevice({isOnline: false});

    expect(screen.getByRole('button', {name: FORT_PIN})).toBeOnTheScreen();
  });
});

describe('the map with location denied', () => {
  beforeEach(() => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60));
  afterEach(() => jest.restoreAllMocks());

  test('starts at the phone’s side of the world, and requests no places', async () => {
    const app = await renderApp({device: LOCATION_DENIED});
    const fetchPlaces = jest.spyOn(app.services.api, 'fetchPlaces');

    await openMap();

    expect(await screen.findByRole('button', {name: 'Paris'})).toBeOnTheScreen();
    expect(fetchPlaces).not.toHaveBeenCalled();
  });

  test('requests the places of a city that is pressed', async () => {
    const app = await renderApp({device: LOCATION_DENIED});
    const fetchPlaces = jest.spyOn(app.services.api, 'fetchPlaces');
    await openMap();

    await pressButton('Paris');

    await screen.findByText('Yonder has no map data here yet');
    expect(fetchPlaces.mock.calls[0][0].center).toEqual({
      lat: expect.closeTo(48.857, 2),
      lon: expect.closeTo(2.345, 2),
    });
  });

  test('opens a sourced Place sheet without Walk there', async () => {
    await renderApp({device: LOCATION_DENIED});
    await openMap();
    await goToSeedTown();

    await pressButton(FORT_PIN);

    expect(await screen.findByText(/^Source: /)).toBeOnTheScreen();
    expect(screen.queryByText('Walk there')).toBeNull();
  });

  test('reopens offline at a downloaded area', async () => {
    const app = await renderApp({device: LOCATION_DENIED});
    await openMap();
    await goToSeedTown();
    await pressButton('Download this area');
    await screen.findByText('Available offline');

    await app.updateDevice({isOnline: false});
    await app.relaunch();
    await openMap();

    expect(await screen.findByRole('button', {name: /^Fort Halcyon/})).toBeOnTheScreen();
  });

  test('offers the permission when the user asks for their position', async () => {
    await renderApp({device: LOCATION_DENIED});
    await openMap();

    await pressButton('Show my position');
    await pressButton('Allow location');

    expect(await screen.findByRole('button', {name: FORT_PIN})).toBeOnTheScreen();
  });
});

describe('History', () => {
  const NAMES = ['Saltmarket Square', 'Town Hall'];
  const NEWEST_FIRST = [...NAMES].reverse();

  test('lists the newest entry first', async () => {
    await renderApp();

    await openHistoryWith(NAMES);

    expect(listHistoryNames()).toEqual(NEWEST_FIRST);
  });

  test('restores a deleted entry to its position on Undo', async () => {
    await renderApp();
    await openHistoryWith(NAMES);
    await swipeRow('Saltmarket Square', -200);

    await pressButton('Undo');

    await waitFor(() => expect(listHistoryNames()).toEqual(NEWEST_FIRST));
  });

  test('keeps an entry after a short swipe', async () => {
    await renderApp();
    await openHistoryWith(NAMES);

    await swipeRow('Town Hall', -60);
    await swipeRow('Saltmarket Square', -200);

    await screen.findByText('Deleted Saltmarket Square');
    expect(listHistoryNames()).toEqual(['Town Hall']);
  });

  test('deletes an entry by its accessibility action', async () => {
    await renderApp();
    await openHistoryWith(NAMES);
    const row = screen.getByRole('button', {name: /^Town Hall, Saved/});

    await act(async () =>
      fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}}),
    );

    await waitFor(() => expect(listHistoryNames()).toEqual(['Saltmarket Square']));
  });

  test('keeps every entry when Clear all is cancelled', async () => {
    await renderApp();
    await openHistoryWith(NAMES);

    await pressButton('Clear all');
    await pressButton('Cancel');

    expect(listHistoryNames()).toEqual(NEWEST_FIRST);
  });
});

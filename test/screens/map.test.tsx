import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {performGesture, pressButton} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

const LOCATION_DENIED = {permissions: {camera: 'granted', location: 'denied'}};
const FORT_PIN = 'Fort Halcyon, Fort';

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

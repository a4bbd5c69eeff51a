import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {createViewpoint, VIEWPOINTS} from '../../dev/seed/viewpoints';
import {listNearbyRows, openNearby, pressButton} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

const LOCATION_DENIED = {permissions: {camera: 'granted', location: 'denied'}};
async function searchNearby(query) {
  await pressButton('Search by name');
  fireEvent.changeText(screen.getByPlaceholderText('Search by name'), query);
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

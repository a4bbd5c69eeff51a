import {act, screen, waitFor, within} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Keyboard} from 'react-native';
import {VIEWPOINTS} from '../../dev/seed/viewpoints';
import {openHistoryWith, openNearby, pressButton} from '../support/browsingActions';
import {identifyPlace} from '../support/cameraActions';
import {walkUntilRemaining} from '../support/explorerActions';
import {renderApp} from '../support/renderApp';

const LOCATION_DENIED = {device: {permissions: {camera: 'granted', location: 'denied'}}};

const isModalOpen = () =>
  screen.UNSAFE_queryAllByProps({accessibilityViewIsModal: true}).length > 0;

function waitForAnnouncement(pattern) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(pattern),
    ),
  );
}

describe('a screen-reader user', () => {
  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  test('hears the aimed place, identifies it and listens to its story', async () => {
    const {services} = await renderApp({isExplorer: true});
    await waitForAnnouncement(/^Fort Halcyon$/);

    await pressButton('Identify');
    await waitForAnnouncement(/^Fort Halcyon, Fort, 200\sm$/);
    await pressButton('Listen');

    await waitFor(() => expect(services.speech.current?.text).toMatch(/^Fort Halcyon has guarded/));
  });

  test('is guided to a place by announcements while the voice is off', async () => {
    const app = await renderApp({
      isExplorer: true,
      device: VIEWPOINTS.pier,
      settings: {voice: false},
    });
    await openNearby();
    await pressButton('Other');
    await pressButton(/^Long Pier, /);
    await pressButton('Walk there');
    await waitForAnnouncement(/^Walking to Long Pier, .* Head east on Harbour Street/);

    await walkUntilRemaining(app, 0);

    await waitForAnnouncement(/arrived/);
  });

  test('cannot reach the screen behind a sheet on Android', async () => {
    await renderApp();

    await identifyPlace('Fort Halcyon');

    const hiddenViews = screen.UNSAFE_getAllByProps({'aria-hidden': true});
    const menuItems = hiddenViews.flatMap(view =>
      within(view).queryAllByText('Nearby', {includeHiddenElements: true}),
    );
    expect(menuItems).not.toHaveLength(0);
  });
});

test('a sheet dismisses the keyboard, which would cover it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderApp();
  await openNearby();
  await pressButton('Search by name');
  dismiss.mockClear();

  await pressButton(/^Town Hall, /);

  expect(dismiss).toHaveBeenCalled();
});

describe('the Android back button', () => {
  const listeners = new Set();

  beforeAll(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  });

  /** Android calls the newest listener first, until one returns true. */
  const pressBack = () => act(async () => [...listeners].reverse().some(listener => listener()));

  async function pressButtons(...names) {
    for (const name of names) {
      await pressButton(name);
    }
  }

  test.each([
    ['the Place sheet', 'Camera', {}, () => identifyPlace('Fort Halcyon'), 'Identify'],
    ['the Place sheet', 'Nearby', {}, () => pressButtons('Nearby', /^Town Hall, /), 'Open the map'],
    [
      'the confirmation',
      'History',
      {},
      () => openHistoryWith(['Town Hall']).then(() => pressButton('Clear all')),
      'Clear all',
    ],
    [
      'the confirmation',
      'Settings',
      {},
      () => pressButtons('Settings', /^Clear cache, (?!Checking)/),
      /^Privacy/,
    ],
    [
      'the location prompt',
      'Map',
      LOCATION_DENIED,
      () => pressButtons('Nearby', 'Open the map', 'Show my position'),
      'Zoom in',
    ],
  ])('closes %s and stays on %s', async (_sheet, _screen, preset, openSheet, buttonName) => {
    await renderApp(preset);
    await openSheet();
    await waitFor(() => expect(isModalOpen()).toBe(true));

    await pressBack();

    await waitFor(() => expect(isModalOpen()).toBe(false));
    expect(await screen.findByRole('button', {name: buttonName})).toBeOnTheScreen();
  });
});

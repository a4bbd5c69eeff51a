import {screen, waitFor} from '@testing-library/react-native';
import {FRESH_INSTALL} from '../../dev/simulation/applyPreset';
import {
  listHistoryNames,
  listNearbyRows,
  openHistoryWith,
  pressButton,
  swipeRow,
} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

test('check 1: after a fresh install with location denied, Nearby explains instead of listing', async () => {
  const app = await renderApp(FRESH_INSTALL);
  await app.updateDevice({permissionAnswers: {camera: 'granted', location: 'blocked'}});
  await pressButton('Continue');

  await pressButton('Nearby');

  expect(screen.getByRole('header', {name: 'Nearby'})).toBeOnTheScreen();
  expect(screen.getByText('Yonder needs your location')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
  expect(listNearbyRows()).toEqual([]);
});

test('check 12: a swipe deletes one of two entries, and Clear all leaves the empty state', async () => {
  await renderApp();
  await openHistoryWith(['Saltmarket Square', 'Town Hall']);

  await swipeRow('Town Hall', -200);
  await waitFor(() => expect(listHistoryNames()).toEqual(['Saltmarket Square']));
  await pressButton('Clear all');
  await pressButton('Clear history');

  expect(await screen.findByText('Places you identify appear here.')).toBeOnTheScreen();
  expect(listHistoryNames()).toEqual([]);
});

import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';
import {VIEWPOINTS} from '../../dev/seed/viewpoints';
import {FRESH_INSTALL} from '../../dev/simulation/applyPreset';
import {pressButton} from '../support/browsingActions';
import {getReticle, identifyPlace, waitForCandidate} from '../support/cameraActions';
import {renderApp} from '../support/renderApp';

test('check 1: after a fresh install with location denied, Camera prompts and links to Settings', async () => {
  const app = await renderApp(FRESH_INSTALL);
  await app.updateDevice({permissionAnswers: {camera: 'granted', location: 'denied'}});

  await pressButton('Continue');
  await pressButton('Open Settings');

  expect(screen.getByText('Yonder needs your location')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Allow location'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Identify'})).toBeNull();
  expect(app.device.requests).toContain('appSettings');
});

test('check 2: facing a monument 200 m north, a tap shows its name, distance and source', async () => {
  await renderApp({device: VIEWPOINTS.memorial});

  const sheet = await identifyPlace('Harbour Memorial');

  expect(sheet.getByText('Harbour Memorial')).toBeOnTheScreen();
  expect(sheet.getByText('200 m')).toBeOnTheScreen();
  expect(await sheet.findByText(/^Source: /)).toBeOnTheScreen();
});

test('check 3: facing south from the same position, the monument is not identified', async () => {
  const app = await renderApp({device: VIEWPOINTS.memorial});
  await waitForCandidate('Harbour Memorial');

  await app.updateDevice({headingDeg: 180});
  await waitForCandidate(null);
  await userEvent.press(getReticle());

  expect(
    screen.getByText('No landmark this way. Harbour Memorial is 200 m behind you.'),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('place-sheet')).toBeNull();
});

test('check 4: inside a square with no feature in the cone, a tap answers with the square', async () => {
  await renderApp({device: VIEWPOINTS.emptySquare});

  const sheet = await identifyPlace('Saltmarket Square');

  expect(sheet.getByText('Saltmarket Square')).toBeOnTheScreen();
  // The modal sheet hides the banner from screen readers; it stays visible above the sheet.
  expect(
    screen.getByText("You're here: Saltmarket Square", {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('check 5: from the same position, aiming at the central monument identifies it', async () => {
  const app = await renderApp({device: VIEWPOINTS.emptySquare});
  await waitForCandidate('Saltmarket Square');

  await app.updateDevice({headingDeg: 297, pitchDeg: 8});
  const sheet = await identifyPlace("Mariners' Column");

  expect(sheet.getByRole('header', {name: "Mariners' Column"})).toBeOnTheScreen();
});

test.each([0, 120, 240])(
  'check 7: a free user with over 10 places nearby sees exactly 3 labels, facing %d°',
  async headingDeg => {
    await renderApp({device: {...VIEWPOINTS.fort, headingDeg}});

    await screen.findByText(/^\d\d more with Explorer$/);

    await waitFor(() => {
      const opacities = screen
        .getAllByTestId('label')
        .map(label => getAnimatedStyle(label).opacity);
      expect(opacities).toEqual([1, 1, 1]);
    });
  },
);

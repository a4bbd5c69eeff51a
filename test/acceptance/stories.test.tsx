import {screen, waitFor} from '@testing-library/react-native';
import {VIEWPOINTS} from '../../dev/seed/viewpoints';
import {identifyPlace} from '../support/cameraActions';
import {renderApp} from '../support/renderApp';
import {waitForCachedRow} from '../support/waitForCachedRow';

const FORT_EXCERPT =
  'Fort Halcyon has guarded the harbour since 1672. Its five bastions were cut from the local ' +
  'limestone, and the noon gun still sounds from the sea wall every day.';

async function relaunchInAirplaneMode(viewpoint) {
  const app = await renderApp();
  await waitForCachedRow(app, 'areas', 'radius_m >= 5000');
  await app.updateDevice({isOnline: false, ...viewpoint});
  await app.relaunch();
}

test('check 10: without the model, the Place sheet shows an excerpt and the source line', async () => {
  const {introModel} = await renderApp();
  const sheet = await identifyPlace('Fort Halcyon');
  await waitFor(() => expect(introModel.sourceTexts).toHaveLength(1));

  expect(sheet.getByText(FORT_EXCERPT)).toBeOnTheScreen();
  expect(sheet.getByText('Source: Wikipedia')).toBeOnTheScreen();
});

test('check 11: in airplane mode, a cached area identifies and tells the story', async () => {
  await relaunchInAirplaneMode(VIEWPOINTS.fort);
  const sheet = await identifyPlace('Fort Halcyon');

  expect(sheet.getByRole('header', {name: 'Fort Halcyon'})).toBeOnTheScreen();
  expect(sheet.getByText('200 m')).toBeOnTheScreen();
  expect(sheet.getByText(FORT_EXCERPT)).toBeOnTheScreen();
});

test('check 11: in airplane mode, an uncached area shows the offline message', async () => {
  await relaunchInAirplaneMode(VIEWPOINTS.uncovered);

  expect(await screen.findByText('Offline — no cached places here')).toBeOnTheScreen();
});

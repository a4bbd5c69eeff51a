import {screen, waitFor} from '@testing-library/react-native';
import {createViewpoint} from '../../dev/seed/viewpoints';
import {pressButton} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

const FREE_LABEL_COUNT = 3;
/** South of the town, with most of its landmarks in view. */
const OVERVIEW = createViewpoint(0, -700, 0);

async function openFortSheet() {
  await screen.findByText('Tap to identify');
  await pressButton(/^Identify/);
}

async function buyFromCamera() {
  await pressButton(/more with Explorer/);
  await pressButton('Buy for $4.99');
}

test('check 6: Walk there opens the Unlock screen for a free user', async () => {
  await renderApp();
  await openFortSheet();

  await pressButton('Walk there, locked');

  expect(await screen.findByRole('header', {name: 'Become an Explorer'})).toBeOnTheScreen();
  expect(screen.getByText('and walk to Fort Halcyon')).toBeOnTheScreen();
});

test('check 8: after an approved purchase, Camera shows all labels', async () => {
  await renderApp({device: OVERVIEW});

  await buyFromCamera();

  await waitFor(() =>
    expect(screen.getAllByTestId('label').length).toBeGreaterThan(FREE_LABEL_COUNT),
  );
  expect(screen.queryByText(/more with Explorer/)).not.toBeOnTheScreen();
});

test('check 8: after an approved purchase, the requested walk starts', async () => {
  await renderApp();
  await openFortSheet();
  await pressButton('Walk there, locked');

  await pressButton('Buy for $4.99');

  expect(await screen.findByLabelText(/to go, about/)).toBeOnTheScreen();
});

test('check 8: after an approved purchase, the requested story is read aloud', async () => {
  const {services} = await renderApp();
  await openFortSheet();
  await pressButton('Listen, locked');

  await pressButton('Buy for $4.99');

  await waitFor(() => expect(services.speech.getTexts().join(' ')).toContain('Fort Halcyon'));
});

test('check 8: the purchase persists after a relaunch, while the store never answers', async () => {
  const {billing, relaunch} = await renderApp();
  await buyFromCamera();
  await screen.findByText(/^You’re an Explorer/);
  billing.outcome = 'timeout';

  await relaunch();

  await openFortSheet();
  expect(await screen.findByRole('button', {name: 'Walk there'})).toBeOnTheScreen();
});

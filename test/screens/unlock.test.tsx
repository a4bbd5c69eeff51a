import {act, screen} from '@testing-library/react-native';
import {setAppState} from '../support/appState';
import {pressButton} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

const BUY = 'Buy for $4.99';
const RESTORE = 'Restore purchases';

const findButton = name => screen.findByRole('button', {name});

async function openUnlock(outcome = 'approve') {
  const app = await renderApp();
  app.billing.outcome = outcome;
  await pressButton(/more with Explorer/);
  return app;
}

async function openUnlockWithPrice(outcome) {
  const app = await openUnlock();
  await findButton(BUY);
  app.billing.outcome = outcome;
  return app;
}

test('nothing can be bought while the price loads', async () => {
  await openUnlock('timeout');

  expect(await findButton('Getting the price…')).toBeDisabled();
});

test('an unavailable price can be requested again', async () => {
  const {billing} = await openUnlock('unreachable');
  await screen.findByText('The price isn’t available');
  billing.outcome = 'approve';

  await pressButton('Try again');

  expect(await findButton(BUY)).toBeEnabled();
});

test('no second request can start until the purchase ends', async () => {
  const {billing} = await openUnlockWithPrice('approve');
  let resolvePurchase;
  billing.buy = () => new Promise(resolve => (resolvePurchase = resolve));

  await pressButton(BUY);

  expect(await findButton('Waiting for the store…')).toBeDisabled();
  expect(await findButton(RESTORE)).toBeDisabled();
  await act(async () => resolvePurchase({status: 'cancelled'}));
  expect(await findButton(RESTORE)).toBeEnabled();
});

test.each([
  [BUY, 'decline', 'The payment didn’t go through'],
  [BUY, 'pending', 'Your purchase is waiting for approval'],
  [BUY, 'unreachable', 'Can’t reach the store'],
  [RESTORE, 'approve', 'No purchase to restore'],
  [RESTORE, 'unreachable', 'Can’t reach the store'],
])('"%s" with the store outcome %s says "%s"', async (button, outcome, expectedText) => {
  await openUnlockWithPrice(outcome);

  await pressButton(button);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a cancelled purchase can be started again, without a warning', async () => {
  const {device} = await openUnlockWithPrice('cancel');

  await pressButton(BUY);

  expect(await findButton(BUY)).toBeEnabled();
  expect(device.requests).not.toContain('haptic:warning');
});

test('the approval of a pending purchase closes the screen', async () => {
  const {billing} = await openUnlockWithPrice('pending');
  await pressButton(BUY);
  await screen.findByText('Your purchase is waiting for approval');

  await act(async () => billing.completePurchase());

  expect(screen.queryByText('Become an Explorer')).not.toBeOnTheScreen();
});

test('a restored purchase closes the screen and says so', async () => {
  const {billing} = await openUnlockWithPrice('approve');
  billing.ownership = 'purchased';

  await pressButton(RESTORE);

  expect(await screen.findByText(/^Purchase restored/)).toBeOnTheScreen();
  expect(screen.queryByText('Become an Explorer')).not.toBeOnTheScreen();
});

test('a purchase that is approved in the background continues once the app is visible', async () => {
  const {billing} = await openUnlockWithPrice('pending');
  await setAppState('background');

  await act(async () => billing.completePurchase());

  expect(screen.getByText('Become an Explorer')).toBeOnTheScreen();
  await setAppState('active');
  expect(screen.queryByText('Become an Explorer')).not.toBeOnTheScreen();
});

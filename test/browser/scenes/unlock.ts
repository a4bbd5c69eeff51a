import {pressButton, waitForLabels, waitForText} from '../support/actions';

const MORE_LABELS = /more with Explorer/;

function setStoreOutcome(page, outcome) {
  return page.evaluate(value => (window.simulation.billing.outcome = value), outcome);
}

async function openFromWalk(page) {
  await waitForLabels(page);
  await pressButton(page, /^Identify/);
  await pressButton(page, /^Walk there/);
  await waitForText(page, 'Buy for $4.99');
}

function createPriceScene(name, outcome, expectedText) {
  return {
    name,
    async act(page) {
      await waitForLabels(page);
      await setStoreOutcome(page, outcome);
      await pressButton(page, MORE_LABELS);
      await waitForText(page, expectedText);
    },
  };
}

function createRequestScene(name, outcome, buttonName, expectedText) {
  return {
    name,
    async act(page) {
      await openFromWalk(page);
      await setStoreOutcome(page, outcome);
      await pressButton(page, buttonName);
      await waitForText(page, expectedText);
    },
  };
}

export const scenes = [
  {name: 'unlock-walk', act: openFromWalk},
  {
    name: 'unlock-long-name',
    async act(page) {
      await pressButton(page, 'Nearby');
      await pressButton(page, 'Search by name');
      await page.getByRole('textbox').fill('Museum');
      await pressButton(page, /^Museum of Navigation/);
      await pressButton(page, /^Listen/);
      await waitForText(page, 'Buy for $4.99');
    },
  },
  createPriceScene('unlock-price-loading', 'timeout', 'Getting the price…'),
  createPriceScene('unlock-price-unavailable', 'unreachable', 'The price isn’t available'),
  createRequestScene('unlock-buying', 'timeout', /^Buy/, 'Waiting for the store…'),
  createRequestScene('unlock-pending', 'pending', /^Buy/, 'waiting for approval'),
  createRequestScene('unlock-declined', 'decline', /^Buy/, 'didn’t go through'),
  createRequestScene('unlock-unreachable', 'unreachable', /^Buy/, 'Can’t reach the store'),
  createRequestScene('unlock-restoring', 'timeout', /^Restore/, 'Checking your purchases…'),
  createRequestScene('unlock-nothing-to-restore', 'approve', /^Restore/, 'No purchase to restore'),
  {
    name: 'unlock-restored',
    async act(page) {
      await pressButton(page, MORE_LABELS);
      await page.evaluate(() => (window.simulation.billing.ownership = 'purchased'));
      await pressButton(page, /^Restore/);
      await waitForText(page, 'Purchase restored');
    },
  },
];

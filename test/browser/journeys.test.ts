import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {VIEWPOINTS} from '../../dev/seed/viewpoints';
import {FRESH_INSTALL} from '../../dev/simulation/applyPreset';
import {findText, pressButton, waitForText} from './support/actions';
import {startPreview} from './support/preview';

const WALK_STEP_M = 8;
const WALK_STEP_INTERVAL_MS = 100;

let preview;

before(async () => {
  preview = await startPreview();
});

after(() => preview?.stop());

async function walkUntilArrival(page) {
  await page.waitForFunction(
    stepM => {
      window.simulation.routeWalker.advance(stepM);
      return document.body.innerText.includes('You’ve arrived');
    },
    WALK_STEP_M,
    {polling: WALK_STEP_INTERVAL_MS},
  );
}

test('a new user goes from first launch to the story of a landmark', async context => {
  const {page, errors, close} = await preview.openPhone({preset: FRESH_INSTALL});
  context.after(close);

  await pressButton(page, 'Continue');
  await waitForText(page, 'Tap to identify');
  await pressButton(page, /^Identify/);
  await waitForText(page, 'Source: Wikipedia');

  const sheetText = await page.getByTestId('place-sheet').innerText();
  assert.match(sheetText, /Fort Halcyon.*200\sm.*has guarded the harbour since 1672/s);
  assert.deepEqual(errors, []);
});

test('a free user buys Explorer, walks to the pier and listens to its story', async context => {
  const {page, errors, close} = await preview.openPhone({preset: {device: VIEWPOINTS.pier}});
  context.after(close);

  await pressButton(page, 'Nearby');
  await pressButton(page, 'Other');
  await pressButton(page, /^Long Pier/);
  await pressButton(page, 'Walk there, locked');
  await pressButton(page, 'Buy for $4.99');
  await walkUntilArrival(page);
  await pressButton(page, 'Listen to its story');

  assert.match(await page.getByTestId('current-sentence').innerText(), /^Long Pier runs 120/);
  assert.deepEqual(errors, []);
});

test('the control panel moves the simulated phone', async context => {
  const {page, close} = await preview.openPanel();
  context.after(close);
  const phone = page.frameLocator('iframe');
  await pressButton(phone, 'Continue');

  await page.getByLabel('Jump to coordinates').fill('47.4996, -12.4973');
  await page.keyboard.press('Enter');

  assert.match(await findText(phone, /here: Herring/).innerText(), /Herring Square/);
});

import {findButton, pressButton, waitForText} from '../support/actions';

const SAVED_PLACES = [/^Museum of Navigation/, /^Часовня/, /^友好の鐘/, /^Fort Halcyon, Fort/];

async function openHistory(page, expectedText) {
  await pressButton(page, /^History$/);
  await waitForText(page, expectedText);
}

async function openHistoryWithEntries(page) {
  await pressButton(page, /^Nearby$/);
  for (const name of SAVED_PLACES) {
    await pressButton(page, 'Search by name');
    await page.getByRole('textbox').fill(name.source.slice(1));
    await pressButton(page, name);
    await pressButton(page, /^Save$/);
    await findButton(page, /^Saved/).waitFor();
    await page.mouse.click(200, 20);
    await pressButton(page, 'Close search');
  }
  await pressButton(page, 'Back');
  await openHistory(page, 'Clear all');
  await page.getByText('Saved to History').waitFor({state: 'hidden'});
}

async function dragFirstRow(page, distance) {
  const row = findButton(page, /^Fort Halcyon, Saved/);
  await row.hover();
  const {x, y, width, height} = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - distance, y + height / 2, {steps: 10});
}

function buildEntriesScene(name, act) {
  return {name, act: page => openHistoryWithEntries(page).then(() => act(page))};
}

export const scenes = [
  buildEntriesScene('history', () => {}),
  buildEntriesScene('history-swipe', page => dragFirstRow(page, 130)),
  buildEntriesScene('history-deleted', async page => {
    await dragFirstRow(page, 170);
    await page.mouse.up();
    await waitForText(page, 'Undo');
  }),
  buildEntriesScene('history-clear-all', page => pressButton(page, 'Clear all')),
  {name: 'history-empty', act: page => openHistory(page, 'Nothing here yet')},
  {
    name: 'history-loading',
    arrange: ({services}) => {
      services.sqlite = {...services.sqlite, openDatabaseAsync: () => new Promise(() => {})};
    },
    act: page => openHistory(page, 'Loading'),
  },
  {
    name: 'history-error',
    arrange: ({services}) => {
      services.sqlite = {
        ...services.sqlite,
        openDatabaseAsync: () => Promise.reject(new Error('disk I/O error')),
      };
    },
    act: page => openHistory(page, 'open your history'),
  },
];

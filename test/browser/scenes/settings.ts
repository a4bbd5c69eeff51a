import {findButton, pressButton} from '../support/actions';

async function openSettings(page) {
  await pressButton(page, /^Settings$/);
  await page.getByText('Checking…').waitFor({state: 'hidden'});
}

function buildRowScene(name, rowName) {
  return {name, act: page => openSettings(page).then(() => pressButton(page, rowName))};
}

export const scenes = [
  {name: 'settings', act: openSettings},
  {
    name: 'settings-explorer-with-model-switch',
    preset: {isExplorer: true, settings: {units: 'imperial', voice: false}},
    arrange: ({introModel}) => {
      introModel.requiresConsent = true;
    },
    async act(page) {
      await openSettings(page);
      await findButton(page, 'Restore purchases').scrollIntoViewIfNeeded();
    },
  },
  buildRowScene('settings-clear-cache', /^Clear cache/),
  buildRowScene('settings-privacy', /^Privacy/),
  buildRowScene('settings-credits', /^Data credits/),
];

import {findButton, openFromNearby, pressButton, waitForText} from '../support/actions';

const preset = {isExplorer: true};

async function openNarration(page, placeName = 'Fort Halcyon') {
  await openFromNearby(page, placeName);
  await pressButton(page, /^Listen$/);
}

async function playNarration(page, placeName) {
  await openNarration(page, placeName);
  await findButton(page, 'Pause').waitFor();
}

async function showMiniPlayer(page) {
  await playNarration(page);
  await pressButton(page, 'Forward 15 seconds');
  await pressButton(page, /^Back$/);
}

export const scenes = [
  {name: 'narration-playing', preset, act: playNarration},
  {
    name: 'narration-paused-later',
    preset,
    async act(page) {
      await playNarration(page);
      await pressButton(page, 'Forward 15 seconds');
      await pressButton(page, 'Forward 15 seconds');
      await pressButton(page, 'Speed 1.25');
      await pressButton(page, 'Pause');
    },
  },
  {
    name: 'narration-finished-long-name',
    preset,
    async act(page) {
      await playNarration(page, 'Museum of Navigation');
      await pressButton(page, 'Forward 15 seconds');
      await findButton(page, 'Play again').waitFor();
    },
  },
  {name: 'narration-non-latin', preset, act: page => playNarration(page, '友好の鐘')},
  {
    name: 'narration-loading',
    preset,
    arrange: ({services}) => (services.api.fetchSources = () => new Promise(() => {})),
    async act(page) {
      await openNarration(page);
      await waitForText(page, 'Loading the story');
    },
  },
  {
    name: 'narration-no-voice',
    preset,
    arrange: ({services}) => (services.speech.speak = async () => 'voiceUnavailable'),
    async act(page) {
      await openNarration(page);
      await waitForText(page, 'No voice for this language');
    },
  },
  {
    name: 'narration-failed',
    preset,
    arrange: ({services}) => (services.speech.speak = async () => 'failed'),
    async act(page) {
      await openNarration(page);
      await waitForText(page, 'Couldn’t play the story');
    },
  },
  {name: 'narration-mini-player-sheet', preset, act: showMiniPlayer},
  {
    name: 'narration-mini-player-guidance',
    preset,
    async act(page) {
      await showMiniPlayer(page);
      await pressButton(page, 'Walk there');
      await waitForText(page, /^\d+\smin$/);
    },
  },
];

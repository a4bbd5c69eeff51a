import {act, fireEvent, screen} from '@testing-library/react-native';
import {openNearby, pressButton} from './browsingActions';

const STEP_M = 5;
const STEPS_PER_RENDER = 10;

/** Finds a place in Nearby, and presses `buttonName` on its sheet. */
export async function pressPlaceAction(placeName, buttonName) {
  await openNearby();
  await pressButton('Search by name');
  fireEvent.changeText(await screen.findByPlaceholderText('Search by name'), placeName);
  await pressButton(new RegExp(`^${placeName}, `));
  await pressButton(buttonName);
}

export async function startWalk(placeName) {
  await pressPlaceAction(placeName, 'Walk there');
  await screen.findByLabelText(/to go, about/);
}

/** Walks the current route until `remainingM` of it are left. */
export async function walkUntilRemaining({routeWalker}, remainingM) {
  const getDistanceToGoM = () => routeWalker.getRemainingM() - remainingM;
  while (getDistanceToGoM() > 0.01) {
    await act(async () => {
      for (let step = 0; step < STEPS_PER_RENDER; step++) {
        routeWalker.advance(Math.min(STEP_M, getDistanceToGoM()));
      }
    });
  }
}

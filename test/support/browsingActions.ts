import {act, screen, userEvent} from '@testing-library/react-native';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

/** A row of Nearby ends in a distance, and one of History in a time. */
const NEARBY_ROW_PATTERN = /, .+, (Here|<?[\d.]+ (m|km|ft|mi))$/;
const HISTORY_ROW_PATTERN = /, (Saved|Identified) today/;

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

function listButtonLabels(name) {
  return screen.queryAllByRole('button', {name}).map(button => button.props.accessibilityLabel);
}

export function listNearbyRows() {
  return listButtonLabels(NEARBY_ROW_PATTERN);
}

export function listHistoryNames() {
  return listButtonLabels(HISTORY_ROW_PATTERN).map(label => label.split(', ')[0]);
}

export async function openNearby() {
  await pressButton('Nearby');
  await screen.findByText(/^\d+ places within/);
}

export async function closeSheet() {
  await act(async () =>
    screen.UNSAFE_getByProps({accessibilityViewIsModal: true}).props.onAccessibilityEscape(),
  );
}

/** Saves each place from Nearby, in order, then opens History. */
export async function openHistoryWith(names) {
  await openNearby();
  for (const name of names) {
    await pressButton(new RegExp(`^${name}, `));
    await pressButton('Save');
    await screen.findByRole('button', {name: /^Saved/});
    await closeSheet();
  }
  await pressButton('Back');
  await pressButton('History');
}

/** Starts the gesture at rest, moves it to `event`, and ends it. */
export async function performGesture(testId, event) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), [{}, {}, event, event]));
}

export function swipeRow(name, translationX) {
  return performGesture(`swipe:${name}`, {translationX});
}

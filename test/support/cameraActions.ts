import {screen, userEvent, waitFor, within} from '@testing-library/react-native';

export function getReticle() {
  return screen.getByRole('button', {name: 'Identify'});
}

/** Resolves when a tap would identify `name`; with null, when it would identify nothing. */
export function waitForCandidate(name) {
  return waitFor(() => {
    const description = getReticle().props.accessibilityValue?.text;
    expect(description?.slice(0, description.lastIndexOf(', ')) ?? null).toBe(name);
  });
}

export async function findPlaceSheet() {
  return within(await screen.findByTestId('place-sheet'));
}

/** Taps the reticle once it is on `name`, and returns queries within the Place sheet. */
export async function identifyPlace(name) {
  await waitForCandidate(name);
  await userEvent.press(getReticle());
  return findPlaceSheet();
}

/** Returns what a screen reader says for each label, nearest first. */
export function listLabels() {
  return screen
    .queryAllByTestId('label')
    .map(label => within(label).getAllByRole('button')[0].props.accessibilityLabel);
}

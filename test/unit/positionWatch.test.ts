import {startPositionWatch} from '../../src/redux/actions/positionActions';
import {positionUpdated, selectPosition} from '../../src/redux/slices/positionSlice';
import {createAppStore} from '../../src/redux/store';
import {ORIGIN} from '../support/builders';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The watch reports one sample and no more, as iOS may for a phone at rest indoors. */
function watchOneSample() {
  const store = createAppStore({location: {watchPosition: () => () => {}}});
  const stopWatching = store.dispatch(startPositionWatch());
  store.dispatch(positionUpdated({...ORIGIN, accuracyM: 5, at: Date.now()}));
  return {store, stopWatching};
}

test.each([
  [30_000, true],
  [30_001, false],
])('after %d ms without a watch, the last position is kept: %s', (pauseMs, isKept) => {
  const {store, stopWatching} = watchOneSample();
  stopWatching();
  jest.advanceTimersByTime(pauseMs);

  store.dispatch(startPositionWatch());

  expect(selectPosition(store.getState()) !== null).toBe(isKept);
});

test('a second watch keeps the position of the running one, however old', () => {
  const {store} = watchOneSample();
  jest.advanceTimersByTime(60_000);

  store.dispatch(startPositionWatch());

  expect(selectPosition(store.getState())).toMatchObject(ORIGIN);
});

import {forEachInSteps, runInSlices} from '../../src/domain/steppedTask';

/** Starts a task of `itemCount` items, each of which takes 1 ms on the fake clock. */
function startTask(itemCount) {
  const processedItems = [];
  const onComplete = jest.fn();
  const items = Array.from({length: itemCount}, (_, index) => index);
  const task = forEachInSteps(items, 2, item => {
    processedItems.push(item);
    jest.advanceTimersByTime(1);
  });
  return {items, processedItems, onComplete, cancel: runInSlices(task, onComplete)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a short task completes at once', () => {
  expect(startTask(4).onComplete).toHaveBeenCalledTimes(1);
});

test('a long task releases the thread within 16 ms', () => {
  expect(startTask(100).processedItems.length).toBeLessThan(16);
});

test('a long task processes every item once, in order', () => {
  const {items, processedItems, onComplete} = startTask(101);
  jest.runAllTimers();
  expect(processedItems).toEqual(items);
  expect(onComplete).toHaveBeenCalledTimes(1);
});

test('a cancelled task never completes', () => {
  const {cancel, onComplete} = startTask(100);
  cancel();
  jest.runAllTimers();
  expect(onComplete).not.toHaveBeenCalled();
});

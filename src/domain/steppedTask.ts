/** A long computation that yields between short steps, so that its caller can spread it over frames. */
export type SteppedTask<Result> = Generator<void, Result, void>;

/** With the step that overruns it, a slice stays within a 16 ms frame. */
const SLICE_DURATION_MS = 6;

export function* forEachInSteps<Item>(
  items: readonly Item[],
  itemsPerStep: number,
  processItem: (item: Item) => void,
): SteppedTask<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += itemsPerStep) {
    items.slice(startIndex, startIndex + itemsPerStep).forEach(item => processItem(item));
    yield;
  }
}

/** Advances `task` for one slice, and returns its last step. */
export function runSlice<Result>(task: SteppedTask<Result>): IteratorResult<void, Result> {
  const deadlineMs = performance.now() + SLICE_DURATION_MS;
  let step = task.next();
  while (!step.done && performance.now() < deadlineMs) {
    step = task.next();
  }
  return step;
}

/** Runs the first slice at once and the others from timers. Returns a function that cancels them. */
export function runInSlices<Result>(
  task: SteppedTask<Result>,
  onComplete: (result: Result) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function runNextSlice(): void {
    const step = runSlice(task);
    if (step.done) {
      onComplete(step.value);
    } else {
      timer = setTimeout(runNextSlice, 0);
    }
  }
  runNextSlice();
  return () => clearTimeout(timer);
}

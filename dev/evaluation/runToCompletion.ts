import type {SteppedTask} from '../../src/domain/steppedTask';

export function runToCompletion<Result>(task: SteppedTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

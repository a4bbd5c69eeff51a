import {useEffect, useRef, useState} from 'react';
import {runInSlices, type SteppedTask} from '../domain/steppedTask';

/**
 * Returns the result of the latest finished task, or null before the first. An `input` that changes
 * during a task waits for it, so frequent changes cannot starve the result. `createTask` must be
 * stable.
 */
export function useSteppedResult<Input, Result>(
  input: Input,
  createTask: (input: Input, previousResult: Result | null) => SteppedTask<Result>,
): Result | null {
  const [taskInput, setTaskInput] = useState(input);
  const [completion, setCompletion] = useState<{input: Input; result: Result} | null>(null);
  const previousResult = useRef<Result | null>(null);

  if (completion?.input === taskInput && input !== taskInput) {
    setTaskInput(input);
  }

  useEffect(
    () =>
      runInSlices(createTask(taskInput, previousResult.current), result => {
        previousResult.current = result;
        setCompletion({input: taskInput, result});
      }),
    [createTask, taskInput],
  );

  return completion?.result ?? null;
}

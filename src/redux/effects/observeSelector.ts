import type {RootState} from '../rootReducer';
import type {AppStore} from '../store';

/**
 * Runs `effect` each time the selected value changes to one that is not null, and aborts `signal`
 * at the next change. It needs no render, so it also works while the screen is locked.
 */
export function observeSelector<Value>(
  store: AppStore,
  select: (state: RootState) => Value | null,
  effect: (value: Value, signal: AbortSignal) => void,
): void {
  let value = select(store.getState());
  let controller: AbortController | undefined;

  store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue === value) {
      return;
    }
    value = nextValue;
    controller?.abort();
    controller = new AbortController();
    if (nextValue !== null) {
      effect(nextValue, controller.signal);
    }
  });
}

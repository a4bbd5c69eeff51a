import {useEffect, useId} from 'react';
import {useServices} from '../context/ServicesContext';

/** Keeps the screen on while `isEnabled` holds. */
export function useKeepAwake(isEnabled: boolean): void {
  const {keepAwake} = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    // Android rejects both calls without an activity, when there is no screen to keep on.
    keepAwake.activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      keepAwake.deactivateKeepAwake(tag).catch(() => undefined);
    };
  }, [isEnabled, keepAwake, tag]);
}

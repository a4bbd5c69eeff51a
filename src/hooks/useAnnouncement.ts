import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useIsScreenActive} from './useIsScreenActive';

/** A message that changes sooner is not announced, which keeps a turn from queueing many. */
const ANNOUNCEMENT_DELAY_MS = 700;

/** Has a screen reader say `message` whenever it changes while the calling screen is visible. */
export function useAnnouncement(message: string | null): void {
  const isActive = useIsScreenActive();
  useEffect(() => {
    if (message === null || !isActive) {
      return undefined;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isActive, message]);
}

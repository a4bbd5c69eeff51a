import {useIsFocused} from '@react-navigation/native';
import {useIsForeground} from './useIsForeground';

/** True while the user can see the calling screen. Sensors run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}

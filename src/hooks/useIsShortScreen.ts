import {useSafeAreaFrame} from 'react-native-safe-area-context';

export const MIN_REGULAR_SCREEN_HEIGHT = 640;

/** True on the smallest phones, whose height leaves no room for decorations. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT;
}

import {useWindowDimensions} from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** True when the system's text size needs the width that a row gives to its decorations. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}

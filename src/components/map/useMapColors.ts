import {darkMapColors, lightMapColors, type MapColors} from '../../assets/theme/mapColors';
import {useTheme} from '../../hooks/useTheme';

export function useMapColors(): MapColors {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}

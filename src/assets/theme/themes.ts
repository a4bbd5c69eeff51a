import {palette} from './tokens';

const lightColors = {
  background: '#F4F8F9',
  surface: '#FFFFFF',
  /** Round buttons, tracks and skeletons on a surface. */
  surfaceMuted: '#E9F0F2',
  border: '#D9E3E7',
  text: palette.navy as string,
  textSecondary: palette.grey as string,
  /** Text and icons on the header gradient and the camera image. */
  textInverse: palette.white as string,
  primary: palette.blue as string,
  onPrimary: palette.white as string,
  accent: '#02727E',
  onAccent: palette.white as string,
  accentSoft: '#DFF2F3',
  /** Behind the sentence that is being read aloud. */
  highlight: '#C6ECEC',
  danger: '#B3261E',
  dangerSoft: '#FDEAE8',
  success: '#2F7D45',
  headerTop: palette.deepTeal as string,
  headerBottom: palette.blue as string,
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  shadows: {card: string; floating: string};
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {card: '0 2px 10px rgba(7, 25, 82, 0.07)', floating: '0 6px 20px rgba(7, 25, 82, 0.24)'},
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#081226',
    surface: '#14213D',
    surfaceMuted: '#223254',
    border: '#2C3D62',
    text: '#F1F6FA',
    textSecondary: '#AEBACF',
    textInverse: palette.white,
    primary: '#7CC8F5',
    onPrimary: palette.navy,
    accent: '#5AD6DD',
    onAccent: palette.navy,
    accentSoft: '#123C4E',
    highlight: '#14505F',
    danger: '#FFB0A8',
    dangerSoft: '#4A2028',
    success: '#72D492',
    headerTop: '#02606B',
    headerBottom: '#073A66',
  },
  shadows: {
    card: '0 2px 10px rgba(0, 0, 0, 0.25)',
    floating: '0 0 0 1px rgba(255, 255, 255, 0.14), 0 6px 20px rgba(0, 0, 0, 0.5)',
  },
};

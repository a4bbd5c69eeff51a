import type {PlaceCategory} from '../../models/place';

/** Colours that are the same in both themes: the brand, and everything drawn over the camera. */
export const palette = {
  teal: '#028391',
  /** Teal with enough contrast for small white text. */
  deepTeal: '#027A87',
  blue: '#055083',
  navy: '#071952',
  grey: '#565461',
  mint: '#3FE0D0',
  white: '#FFFFFF',
  /** Round controls and discs on the gradient or the camera image. */
  translucentWhite: 'rgba(255, 255, 255, 0.16)',
  /** Labels and status lines on the camera image. */
  plate: 'rgba(7, 25, 82, 0.92)',
} as const;

export const categoryColors: Record<PlaceCategory, string> = {
  fort: '#B4532A',
  monument: '#7A4CC2',
  square: '#946200',
  lighthouse: '#C2384A',
  park: '#2F7D45',
  building: palette.blue,
  other: palette.teal,
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32} as const;
export const SCREEN_MARGIN = spacing.xl;
export const radii = {sm: 12, md: 16, lg: 28, pill: 999} as const;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;

export const fontFamilies = {
  regular: 'PlusJakartaSans-Regular',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export type FontFamily = (typeof fontFamilies)[keyof typeof fontFamilies];

export const typography = {
  display: {fontFamily: fontFamilies.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5},
  title: {fontFamily: fontFamilies.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3},
  heading: {fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 26},
  story: {fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 26},
  body: {fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22},
  bodyBold: {fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20},
  secondary: {fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20},
  secondaryBold: {fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16},
} as const;

export type TextVariant = keyof typeof typography;

const MAX_TITLE_LENGTH = 15;

/** A long title, such as a place's name, is set smaller so that the content stays in view. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_TITLE_LENGTH ? 'heading' : 'title';
}

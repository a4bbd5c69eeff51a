import {darkMapColors, lightMapColors} from '../../src/assets/theme/mapColors';
import {darkTheme, lightTheme} from '../../src/assets/theme/themes';
import {categoryColors, palette} from '../../src/assets/theme/tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** The backgrounds on which the app draws each text colour. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'surfaceMuted', 'accentSoft', 'dangerSoft'],
  textSecondary: ['background', 'surface', 'surfaceMuted', 'accentSoft', 'dangerSoft'],
  textInverse: ['headerTop', 'headerBottom'],
  primary: ['background', 'surface', 'accentSoft'],
  onPrimary: ['primary'],
  accent: ['background', 'surface', 'surfaceMuted', 'accentSoft'],
  onAccent: ['accent'],
  danger: ['background', 'surface', 'dangerSoft'],
  success: ['background', 'surface'],
};

/** WCAG 2 relative luminance of #RRGGBB. */
function computeLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme.colors, lightMapColors],
  ['dark', darkTheme.colors, darkMapColors],
])('the %s theme', (_name, colors, mapColors) => {
  const pairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([textColor, backgrounds]) =>
    backgrounds.map(background => [textColor, background]),
  );

  test.each(pairs)('keeps %s readable on %s', (textColor, background) => {
    expect(computeContrast(colors[textColor], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test('keeps names readable on every surface of the map', () => {
    const footprints = [mapColors.building, ...Object.values(mapColors.categories)];
    const fills = [mapColors.land, mapColors.water, ...footprints.map(({fill}) => fill)];

    expect(fills.filter(fill => computeContrast(colors.text, fill) < MIN_TEXT_CONTRAST)).toEqual(
      [],
    );
  });
});

test.each(Object.entries(categoryColors))('white is readable on the %s colour', (_name, color) => {
  expect(computeContrast(palette.white, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

import { LIGHT_THEME, NAVY_THEME } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

/** The relative luminance of a #RRGGBB color, as WCAG defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['navy', NAVY_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (_name, { colors, fills }) => {
  const tones = Object.keys(fills);
  const listUnreadableColors = (names, background) =>
    names.filter((name) => getContrast(colors[name], background) < MIN_TEXT_CONTRAST);

  test.each(['page', 'card', 'panel'])('every text color is readable on the %s', (surface) => {
    const names = ['text', 'secondary', 'accent', ...(surface === 'panel' ? [] : ['gold', ...tones])];
    expect(listUnreadableColors(names, colors[surface])).toEqual([]);
  });

  test.each(tones)('%s text and plain text are readable on that tone’s fill', (tone) => {
    expect(listUnreadableColors([tone, 'text'], fills[tone])).toEqual([]);
  });

  test('a primary button’s label is readable', () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['page', 'card'])('a field’s outline is visible on the %s', (surface) => {
    expect(getContrast(colors.outline, colors[surface])).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
  });
});

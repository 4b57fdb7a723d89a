import tinycolor from 'tinycolor2';
import { darkTheme, lightTheme, TONES } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_PAIRS = [
  ...[
    'text',
    'textSecondary',
    'primary',
    'success',
    'warning',
    'error',
  ].flatMap(foreground => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(TONES).map(tone => [tone.foreground, tone.background]),
  ['textSecondary', 'inset'],
  ['textSecondary', 'primaryTint'],
  ['text', 'primaryTint'],
  ['primary', 'raised'],
  ['onAccent', 'accent'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, headerPalette }) => {
  test.each(TEXT_PAIRS)(
    'keeps 4.5:1 for %s on %s',
    (foreground, background) => {
      expect(
        tinycolor.readability(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('keeps 3:1 for a switch that is off', () => {
    expect(
      tinycolor.readability(colors.control, colors.surface),
    ).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  test('keeps 4.5:1 for header text on the decoration over the gradient end', () => {
    const decoration = tinycolor(headerPalette.decoration);
    const background = tinycolor.mix(
      headerPalette.gradient[1],
      decoration.toHexString(),
      decoration.getAlpha() * 100,
    );

    expect(
      tinycolor.readability(headerPalette.text, background),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

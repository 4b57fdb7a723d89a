import fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { CARD_COLORS } from '../../src/Constants/cardStyles';
import {
  getCardPalette,
  getReadableColor,
  parseHexColor,
} from '../../src/Utils/color';

const hexColorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

function compositeLayer(background, layer) {
  const alpha = tinycolor(layer).getAlpha();
  return tinycolor
    .mix(background, tinycolor(layer).setAlpha(1), alpha * 100)
    .toHexString();
}

test.each([
  ['#4560f0', '#4560F0'],
  [' 4560F0 ', '#4560F0'],
  ['#fa0', '#FFAA00'],
  ['＃ＦＡ０', '#FFAA00'],
  ['', null],
  ['red', null],
  ['#4560', null],
  ['#4560F0FF', null],
])('parseHexColor(%j) is %s', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

describe('getCardPalette', () => {
  test('keeps 4.5:1 text contrast on every layer of any colour', () => {
    fc.assert(
      fc.property(hexColorArbitrary, colorHex => {
        const { gradient, text, decoration, badge } = getCardPalette(colorHex);
        const contrasts = gradient
          .flatMap(color => [color, compositeLayer(color, decoration)])
          .flatMap(color => [color, compositeLayer(color, badge)])
          .map(color => tinycolor.readability(text, color));
        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
      }),
      {
        seed: 1,
        numRuns: 1000,
        examples: [['#FFFFFF'], ['#FFFF00'], ['#000000'], ['#808080']],
      },
    );
  });

  test('uses white text on every palette colour', () => {
    expect(CARD_COLORS.filter(color => getCardPalette(color).isLight)).toEqual(
      [],
    );
  });

  test('ends the gradient on a dark colour unchanged', () => {
    expect(getCardPalette('#7444DC').gradient[1]).toBe('#7444DC');
  });

  test('darkens a mid-tone colour to keep white text', () => {
    expect(getCardPalette('#10A37F').text).toBe('#FFFFFF');
  });

  test('keeps a pale colour and uses dark text', () => {
    expect(getCardPalette('#FFFF00')).toMatchObject({
      isLight: true,
      gradient: [expect.any(String), '#FFFF00'],
    });
  });
});

describe('getReadableColor', () => {
  test('keeps a colour that is already readable', () => {
    expect(getReadableColor('#4560F0', '#FFFFFF')).toBe('#4560F0');
  });

  test('reaches 3:1 for any colour on any background', () => {
    fc.assert(
      fc.property(
        hexColorArbitrary,
        hexColorArbitrary,
        (colorHex, backgroundHex) => {
          const shade = getReadableColor(colorHex, backgroundHex);
          expect(
            tinycolor.readability(shade, backgroundHex),
          ).toBeGreaterThanOrEqual(3);
        },
      ),
      { seed: 1 },
    );
  });
});

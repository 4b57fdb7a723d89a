import tinycolor from 'tinycolor2';
import { memoize } from './memoize';

const WHITE = '#FFFFFF';
const BLACK = '#000000';

// WCAG AA minimums.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
// A paler colour would have to be darkened too far to carry white text.
const MIN_WHITE_TEXT_CONTRAST = 2.5;

const DARK_CARD_LAYERS = {
  text: WHITE,
  staleText: 'rgba(255, 255, 255, 0.78)',
  overlay: 'rgba(255, 255, 255, 0.2)',
  decoration: 'rgba(255, 255, 255, 0.06)',
  badge: 'rgba(0, 0, 0, 0.24)',
  isLight: false,
};

const LIGHT_CARD_LAYERS = {
  text: '#1A1A1B',
  staleText: 'rgba(26, 26, 27, 0.7)',
  overlay: 'rgba(0, 0, 0, 0.12)',
  decoration: 'rgba(255, 255, 255, 0.2)',
  badge: 'rgba(255, 255, 255, 0.5)',
  isLight: true,
};

function mixColors(baseHex, otherHex, percent) {
  return tinycolor.mix(baseHex, otherHex, percent).toHexString().toUpperCase();
}

/** Moves `colorHex` toward `targetHex` just until `isReadable` accepts it. */
function findNearestShade(colorHex, targetHex, isReadable) {
  for (let percent = 0; percent < 100; percent += 1) {
    const shade = mixColors(colorHex, targetHex, percent);
    if (isReadable(shade)) {
      return shade;
    }
  }
  return targetHex;
}

// The decoration over the gradient's end is the lightest area of a dark card.
function supportsWhiteText(colorHex) {
  const alpha = tinycolor(DARK_CARD_LAYERS.decoration).getAlpha();
  const background = mixColors(colorHex, WHITE, alpha * 100);
  return tinycolor.readability(WHITE, background) >= MIN_TEXT_CONTRAST;
}

/** Returns '#RRGGBB' for 3 or 6 hex digits with an optional '#', else null. */
export function parseHexColor(text) {
  const input = text.normalize('NFKC').trim();
  return /^#?(?:[\da-f]{3}){1,2}$/i.test(input)
    ? tinycolor(input).toHexString().toUpperCase()
    : null;
}

/**
 * Returns the colours of a card: `gradient` (start, end), `text`, and the
 * translucent `overlay` (icon circle, progress track), `decoration` and
 * `badge`. `text` keeps 4.5:1 on the gradient, the decoration and the badge.
 * `staleText` keeps 3:1, so it suits large amounts only.
 */
export const getCardPalette = memoize(colorHex => {
  if (tinycolor.readability(WHITE, colorHex) < MIN_WHITE_TEXT_CONTRAST) {
    const gradient = [mixColors(colorHex, BLACK, 12), colorHex];
    return { ...LIGHT_CARD_LAYERS, gradient };
  }
  const end = findNearestShade(colorHex, BLACK, supportsWhiteText);
  return { ...DARK_CARD_LAYERS, gradient: [mixColors(end, BLACK, 22), end] };
});

/** Returns the nearest shade of `colorHex` with 3:1 on `backgroundHex`. */
export const getReadableColor = memoize((colorHex, backgroundHex) =>
  findNearestShade(
    colorHex,
    tinycolor.mostReadable(backgroundHex, [BLACK, WHITE]).toHexString(),
    shade =>
      tinycolor.readability(shade, backgroundHex) >= MIN_GRAPHIC_CONTRAST,
  ),
);

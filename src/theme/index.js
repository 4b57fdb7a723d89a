export { contentColumn, radius, sizes, spacing } from './metrics';
export { darkTheme, getCardAccents, lightTheme, TONES } from './themes';
export { maxFontScales, typography } from './typography';

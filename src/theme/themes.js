export const lightTheme = {
  isDark: false,
  colors: {
    background: '#F4F7F9',
    surface: '#FFFFFF',
    inset: '#F0F3F5',
    raised: '#FFFFFF',
    border: '#E1E5E8',
    outline: 'rgba(0, 0, 0, 0.12)',
    control: '#858D93',
    text: '#1F2326',
    textSecondary: '#5A5C5D',
    primary: '#21709F',
    primaryTint: '#E8F3FB',
    onPrimary: '#FFFFFF',
    accent: '#C4530A',
    onAccent: '#FFFFFF',
    success: '#15803D',
    successTint: '#DCFCE7',
    warning: '#92400E',
    // As a dot or bar, `warning` is too dark to tell from `error`.
    warningGraphic: '#B87900',
    warningTint: '#FEF3C7',
    error: '#C62020',
    errorTint: '#FEE2E2',
    backdrop: 'rgba(10, 22, 30, 0.5)',
  },
  shadows: {
    panel: '0 6px 18px rgba(33, 112, 159, 0.1)',
    floating: '0 8px 20px rgba(31, 35, 38, 0.24)',
  },
  headerPalette: {
    gradient: ['#17597F', '#1F6D9D'],
    text: '#FFFFFF',
    overlay: 'rgba(255, 255, 255, 0.2)',
    decoration: 'rgba(255, 255, 255, 0.07)',
    isLight: false,
  },
};

export const darkTheme = {
  isDark: true,
  colors: {
    background: '#131517',
    surface: '#202326',
    inset: '#2C3034',
    raised: '#3D4348',
    border: '#33383C',
    outline: 'rgba(255, 255, 255, 0.2)',
    control: '#757D84',
    text: '#F7F8F8',
    textSecondary: '#AEB2B5',
    primary: '#7DBDE6',
    primaryTint: '#1F3A4C',
    onPrimary: '#0F2A3A',
    accent: '#F2954F',
    onAccent: '#1A1A1B',
    success: '#4ADE80',
    successTint: '#143823',
    warning: '#FBBF24',
    warningGraphic: '#FBBF24',
    warningTint: '#3F2E06',
    error: '#F87171',
    errorTint: '#451A1A',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  shadows: {
    panel: '0 6px 18px rgba(0, 0, 0, 0.2)',
    floating: '0 8px 20px rgba(0, 0, 0, 0.5)',
  },
  headerPalette: {
    ...lightTheme.headerPalette,
    gradient: ['#0F2A3A', '#18445E'],
  },
};

/** Colour token names for each tone of a badge, notice or icon circle. */
export const TONES = {
  neutral: { foreground: 'text', background: 'inset' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
};

const DARK_CARD_ACCENTS = {
  success: '#4ADE80',
  warning: '#FDD663',
  error: '#FF9A91',
};

/** Status colours for a card's gradient, which is the same in both themes. */
export function getCardAccents(palette) {
  return palette.isLight ? lightTheme.colors : DARK_CARD_ACCENTS;
}

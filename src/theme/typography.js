// Custom fonts take their weight from the family name, not from fontWeight.
const REGULAR = 'Poppins-Regular';
const SEMI_BOLD = 'Poppins-SemiBold';
const BOLD = 'Poppins-Bold';

export const typography = {
  amount: { fontFamily: BOLD, fontSize: 34, lineHeight: 44 },
  display: { fontFamily: BOLD, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: BOLD, fontSize: 21, lineHeight: 30 },
  heading: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 18 },
};

/** Caps on the system text scale. Variants that are already large grow less. */
export const maxFontScales = {
  amount: 1.2,
  display: 1.4,
  title: 1.5,
  default: 2,
};

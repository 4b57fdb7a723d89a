export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { badge: 8, input: 12, tile: 16, panel: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 52, contentWidth: 640 };

/** Centres a column and keeps it at a readable width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.contentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};

export const READOUT_HEIGHT = 26;
export const AXIS_LABEL_HEIGHT = 24;
/** Axis labels sit in boxes of a fixed height; the summary repeats their content. */
export const MAX_AXIS_FONT_SCALE = 1.3;

// Vertical positions in the plot. Failures have their own row below 0 ms.
export const PLOT_TOP = AXIS_LABEL_HEIGHT / 2;
export const PLOT_BOTTOM = 116;
export const FAILURE_ROW_Y = PLOT_BOTTOM + 12;
export const PLOT_HEIGHT = FAILURE_ROW_Y + 6;
/** Keeps a marker at either end of the time axis whole. */
export const PLOT_SIDE_INSET = 7;

export const CHART_HEIGHT = READOUT_HEIGHT + PLOT_HEIGHT + AXIS_LABEL_HEIGHT;

import { createContext, useContext, useMemo } from 'react';
import { lightTheme } from '../theme';

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns createStyles(theme) for the current theme. */
export function useThemedStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}

import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useDependencies } from '../Hooks/useDependencies';
import { HideIpsContext } from '../Hooks/useIpMask';
import { ThemeContext } from '../Hooks/useTheme';
import { createI18n, resolveLanguage } from '../locales/i18n';
import { darkTheme, lightTheme } from '../theme';

/** Applies the display settings. The defaults serve screens shown without a store. */
function DisplayProvider({
  appearance = 'system',
  language = 'system',
  hideIps = false,
  children,
}) {
  const { getSystemLocale } = useDependencies();
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const languageCode = resolveLanguage(language, getSystemLocale());
  const i18n = useMemo(() => createI18n(languageCode), [languageCode]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <HideIpsContext value={hideIps}>
          <View
            style={[styles.root, { backgroundColor: theme.colors.background }]}
          >
            {children}
          </View>
        </HideIpsContext>
      </ThemeContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default DisplayProvider;

import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en';
import zh from './zh';

const resources = { en: { translation: en }, zh: { translation: zh } };

/** Maps the language setting ('system', 'en' or 'zh') to 'en' or 'zh'. */
export function resolveLanguage(languageSetting, systemLocale) {
  if (languageSetting !== 'system') {
    return languageSetting;
  }
  return systemLocale.startsWith('zh') ? 'zh' : 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

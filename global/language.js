import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo } from 'react';
import { resolveLocale } from '../locales/resolve-locale';
import { createTranslator } from '../locales/translator';
import { useSettingsStore } from './settings';

const TranslatorContext = createContext(null);

export function LanguageProvider({ children }) {
  const setting = useSettingsStore((settings) => settings.language);
  const { language, locale } = resolveLocale(setting, useLocales());
  const translator = useMemo(() => createTranslator({ language, locale }), [language, locale]);
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}

/** Returns the translator (locales/translator.js) of the current language. */
export function useTranslator() {
  return useContext(TranslatorContext);
}

/** Returns the language that the setting "system" resolves to. */
export function useDeviceLanguage() {
  return resolveLocale('system', useLocales()).language;
}

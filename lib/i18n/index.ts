import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { createStoredValue } from '@/lib/storage/stored-value';

import { i18nOptions, type Language } from './options';

const storedLanguage = createStoredValue<Language>('device/language', 1);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  ...i18nOptions,
  lng: getLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en',
});

export function getLanguage(): Language {
  return i18n.language === 'ja' ? 'ja' : 'en';
}

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await storedLanguage.write(language);
}

export async function restoreLanguage(): Promise<void> {
  const language = await storedLanguage.read();
  if (language) await i18n.changeLanguage(language);
}

import { languageSchema, type Language } from '@venula/domain';
import { getLocales } from 'expo-localization';

/** Returns the first of the device's preferred languages that the app has, or else English. */
export function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const language = languageSchema.safeParse(languageCode).data;
    if (language !== undefined) return language;
  }
  return 'en';
}

import 'intl-pluralrules';
import { getLocales } from 'expo-localization';

/** The device's languages, best first, as codes such as `hi`. */
export function deviceLanguages(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}

/** Tells screen readers and fonts which language the page is in. Only the web has a page. */
export const declareLanguage: (code: string) => void = () => undefined;

import { languages, loadLocale, type Language, type Locale } from '@tiffin/core/locales/languages';
import i18next, { type TFunction } from 'i18next';
import * as v from 'valibot';
import { declareLanguage, deviceLanguages } from '../platform/locale';
import { createSavedStore, createStore, useStore } from '../platform/store';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Locale };
  }
}

const languageSchema = v.picklist(languages);

/** The language that the person chose, or null to follow the device. */
export const chosenLanguage = createSavedStore({
  key: 'language',
  schema: v.nullable(languageSchema),
  initial: null,
});

const deviceLanguage = (): Language =>
  deviceLanguages().find((code) => v.is(languageSchema, code)) ?? 'en';

export const currentLanguage = (): Language =>
  languages.find((code) => code === i18next.language) ?? 'en';

const translation = createStore({ t: i18next.t });

/**
 * Draws the component again when the language changes. Not react-i18next's, which copies the
 * whole instance for each component that mounts.
 */
export const useTranslation = (): { t: TFunction } => useStore(translation);

async function show(language: Language) {
  i18next.addResourceBundle(language, 'translation', await loadLocale(language));
  translation.set({ t: await i18next.changeLanguage(language) });
  declareLanguage(language);
}

export async function startI18n(): Promise<void> {
  // React escapes what it draws, and every catalogue has every key.
  await i18next.init({ resources: {}, fallbackLng: false, interpolation: { escapeValue: false } });
  await chosenLanguage.loaded;
  await show(chosenLanguage.get() ?? deviceLanguage()).catch(() => show('en'));
}

/** Rejects, and changes nothing, if the catalogue cannot be fetched. */
export async function chooseLanguage(language: Language | null): Promise<void> {
  await show(language ?? deviceLanguage());
  chosenLanguage.set(language);
}

import type { en } from './en';

export type Locale = typeof en;

/** Each language's own name for itself, and its catalogue, which loads only when asked for. */
const catalogues = {
  en: { name: 'English', load: async (): Promise<Locale> => (await import('./en')).en },
};

export type Language = keyof typeof catalogues;
export const languages = Object.keys(catalogues) as Language[];

export const languageName = (language: Language): string => catalogues[language].name;

export const loadLocale = (language: Language): Promise<Locale> => catalogues[language].load();

import { catalogues } from './catalogues.gen';
import type { en } from './en';

export type Locale = typeof en;

export type Language = keyof typeof catalogues;
export const languages = Object.keys(catalogues) as Language[];

export const languageName = (language: Language): string => catalogues[language].name;

export const loadLocale = (language: Language): Promise<Locale> => catalogues[language].load();

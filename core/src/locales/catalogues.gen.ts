// Made by `npm run generate`. Do not edit.

export const catalogues = {
  en: { name: "English", load: async () => (await import('./en')).en },
  bn: { name: "বাংলা", load: async () => (await import('./bn')).bn },
  hi: { name: "हिन्दी", load: async () => (await import('./hi')).hi },
  mr: { name: "मराठी", load: async () => (await import('./mr')).mr },
};

// The server chooses a still's language, and has no page to declare it on.
export const deviceLanguages = (): string[] => [];
export const declareLanguage: (code: string) => void = () => undefined;

export function deviceLanguages(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, ''));
}

export function declareLanguage(code: string): void {
  document.documentElement.lang = code;
}

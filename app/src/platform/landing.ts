/** Where a plain visit to the web app's root should land. Phones use the navigator's first tab. */
export const landOn: (path: string) => void = () => undefined;

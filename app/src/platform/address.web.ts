/** The server also serves the web app, so only watch mode sets another address. */
export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;

export function publicLink(path: string): string {
  return location.origin + path;
}

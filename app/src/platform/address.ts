/** Fixed when the app is built. The default is the demo server, as a simulator reaches it. */
export const serverUrl = (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000').replace(
  /\/$/,
  '',
);

/** An address in the web app that anyone can open, such as a kitchen's page. */
export function publicLink(path: string): string {
  return serverUrl + path;
}

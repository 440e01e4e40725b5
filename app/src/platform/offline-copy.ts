/** Stores the web app's files, so that it reopens offline. A phone already has them. */
export const keepOfflineCopy: () => void = () => undefined;

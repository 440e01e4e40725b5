/** Fetches the code that the web's on-demand screens share. A phone has one bundle. */
export const loadSharedCode = (): Promise<void> => Promise.resolve();

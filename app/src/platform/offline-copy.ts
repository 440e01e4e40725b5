// The web app stores its own files, so that it reopens offline. A phone already has them.

export const keepOfflineCopy: () => void = () => undefined;

export const adoptNewBuild: () => void = () => undefined;

// A still is the first screen as the server draws it, shown while the web app's code arrives.

/** Whether this is the server drawing one. Only links work in it. */
export const isStill: boolean = false;

/** Takes the still away from over the app. A phone has none. */
export const liftStill: () => void = () => undefined;

// The web twin needs a page as it loads, and the phone's does not.
export * from './accessibility.js';

// The browser's own elements take the same props, and spare the first visit a library.
export const Svg = 'svg';
export const Path = 'path';

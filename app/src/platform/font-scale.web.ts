import { createStore, useStore } from './store';

const measure = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
const scale = createStore(measure());

// No event tells of a new font size, but an element one rem wide resizes with it.
const probe = document.createElement('div');
probe.style.cssText = 'position:fixed;width:1rem;height:1px;visibility:hidden';
document.body.append(probe);
new ResizeObserver(() => scale.set(measure())).observe(probe);

export function useFontScale(): number {
  return useStore(scale);
}

/** react-native-web sets text in pixels, which ignore the browser's font size. */
export const systemScalesText: boolean = false;

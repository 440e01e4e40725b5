import type { KeyboardEvent } from 'react';

// A live region is read only if it was in the page before its text. The shadow root keeps its
// second copy of each message out of the page's own text.
const region = document.createElement('div');
region.ariaLive = 'polite';
region.style.cssText = 'position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body
  .appendChild(document.createElement('div'))
  .attachShadow({ mode: 'closed' })
  .append(region);

export function announce(message: string): void {
  region.replaceChildren(message);
}

/** react-native-web answers the space bar on buttons only, not on checkboxes, radios or tabs. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}

export function describeField(note: { id: string; text?: string; invalid: boolean }): object {
  return { 'aria-describedby': note.text ? note.id : undefined, 'aria-invalid': note.invalid };
}

export function headingLevel(level: number): object {
  return { 'aria-level': level };
}

import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, without moving its focus. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Props that let the space bar press a control. Phones already do this. */
export const pressOnSpace: (press: () => void) => object = () => ({});

/** Props that tie a field to its hint or error. Phones read the text itself. */
export function describeField(note: { id: string; text?: string; invalid: boolean }): object {
  return { accessibilityHint: note.text };
}

/** Props that give a heading its level, which only the web has. */
export const headingLevel: (level: number) => object = () => ({});

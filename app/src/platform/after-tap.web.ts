let pressed = false;
addEventListener('mousedown', () => (pressed = true), true);
addEventListener('mouseup', () => (pressed = false), true);

/**
 * A browser blurs a field between the two halves of a tap elsewhere. An error that appeared then
 * would move the control from under the finger.
 */
export function afterTap(callback: () => void): void {
  if (pressed)
    addEventListener('mouseup', () => setTimeout(callback), { once: true, capture: true });
  else callback();
}

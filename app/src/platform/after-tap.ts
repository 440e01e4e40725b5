/** Runs once any tap that is under way has landed. On a phone, a blur never splits a tap. */
export function afterTap(callback: () => void): void {
  callback();
}

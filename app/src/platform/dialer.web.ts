const patienceMs = 1200;

/** A browser never says whether it has a dialer. If one opens, the page loses focus. */
export function dial(phone: string): Promise<boolean> {
  if (!matchMedia('(pointer: coarse)').matches) return Promise.resolve(false);
  location.href = `tel:${phone}`;
  return new Promise((resolve) => {
    addEventListener('blur', () => resolve(true), { once: true });
    setTimeout(() => resolve(document.hidden), patienceMs);
  });
}

let loading: Promise<void> | undefined;

/** scripts/first-visit.ts takes this script out of the first visit, and leaves its address. */
export function loadSharedCode(): Promise<void> {
  const src = document.querySelector('meta[name=shared-code]')?.getAttribute('content');
  // Watch mode does not split the code.
  if (!src) return Promise.resolve();
  loading ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), { src });
    script.onload = () => resolve();
    script.onerror = () => {
      loading = undefined;
      reject(new Error(`Could not load ${src}`));
    };
    document.head.append(script);
  });
  return loading;
}

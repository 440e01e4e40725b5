// Browsers offer service workers only over HTTPS and on localhost.
const workers = !__DEV__ && 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;

async function install(container: ServiceWorkerContainer) {
  await container.register('/sw.js');
  await container.ready;
  // The language was fetched before there was a worker to store it.
  const cache = await caches.open('languages');
  for (const { name } of performance.getEntriesByType('resource')) {
    if (name.includes('/_expo/static/') && !(await caches.match(name))) await cache.add(name);
  }
}

/** Installs the service worker of scripts/service-worker.ts, or looks for a newer one. */
export function keepOfflineCopy(): void {
  if (workers) install(workers).catch(console.warn);
}

/** Moves to a build that an earlier visit downloaded. Call it at the start, before any typing. */
export function adoptNewBuild(): void {
  void workers?.getRegistration().then((registration) => {
    if (!registration?.waiting || !workers.controller) return;
    workers.addEventListener('controllerchange', () => location.reload());
    registration.waiting.postMessage({ type: 'SKIP_WAITING' });
  });
}

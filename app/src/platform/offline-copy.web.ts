export function keepOfflineCopy(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  void navigator.serviceWorker.register('/sw.js').catch(console.warn);
}

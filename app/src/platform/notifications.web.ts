const permission = () => ('Notification' in window ? Notification.permission : 'denied');

export async function askToNotify(): Promise<void> {
  if (permission() === 'default') await Notification.requestPermission();
}

export async function notify(title: string, body: string): Promise<void> {
  if (permission() !== 'granted') return;
  // Chrome on Android shows notifications only through a service worker.
  const worker = await navigator.serviceWorker.getRegistration();
  if (worker?.active) await worker.showNotification(title, { body, icon: '/icon-192.png' });
}

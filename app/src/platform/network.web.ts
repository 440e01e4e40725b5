export function watchConnection(report: (connected: boolean) => void): () => void {
  const update = () => report(navigator.onLine);
  update();
  addEventListener('online', update);
  addEventListener('offline', update);
  return () => {
    removeEventListener('online', update);
    removeEventListener('offline', update);
  };
}

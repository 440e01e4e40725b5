export function landOn(path: string): void {
  // The navigator keeps its state in the history, so a reload of Browse stays on Browse.
  if (location.pathname === '/' && history.state === null) history.replaceState(null, '', path);
}

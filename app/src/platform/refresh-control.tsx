export { RefreshControl } from 'react-native';

/** A mouse cannot pull, so the web also shows a button. */
export const needsRefreshButton: boolean = false;

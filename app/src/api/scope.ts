/**
 * Whose data something is. It decides which token a call carries, and what signing out erases.
 * `browse` is public too, but so large that it is stored by itself.
 */
export const scopes = ['browse', 'public', 'diner', 'reviewer', 'owner'] as const;
export type Scope = (typeof scopes)[number];

export type Key = readonly [Scope, ...unknown[]];

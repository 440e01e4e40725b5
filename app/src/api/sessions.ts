import * as v from 'valibot';
import { secureStorage } from '../platform/secure-storage';
import { createSavedStore, useStore } from '../platform/store';

const dinerSchema = v.object({
  token: v.string(),
  user: v.object({ id: v.string(), phone: v.string(), isReviewer: v.boolean() }),
});
export type DinerSession = v.InferOutput<typeof dinerSchema>;

const ownerSchema = v.object({
  kitchenId: v.string(),
  token: v.string(),
  /** Only a remembered device has one. */
  deviceToken: v.nullable(v.string()),
});
export type OwnerSession = v.InferOutput<typeof ownerSchema>;

export const dinerSession = createSavedStore({
  key: 'diner',
  schema: v.nullable(dinerSchema),
  initial: null,
  place: secureStorage,
});

export const ownerSession = createSavedStore({
  key: 'owner',
  schema: v.nullable(ownerSchema),
  initial: null,
  place: secureStorage,
  keep: (session) => Boolean(session?.deviceToken),
});

export const useDiner = (): DinerSession['user'] | undefined => useStore(dinerSession)?.user;

export const useOwner = (): OwnerSession | null => useStore(ownerSession);

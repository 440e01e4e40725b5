import { sendWith } from './client';
import { dinerSession, ownerSession, type OwnerSession } from './sessions';

/** Signs out here at once, even offline, and tells the server if it can. */
export function signOut(): void {
  void sendWith(dinerSession.get()?.token, (api) => api.POST('/auth/logout'));
  dinerSession.set(null);
}

async function endOwnerSession({ token, deviceToken }: OwnerSession) {
  // The manage token in hand may have expired, and the device's own must not outlive this.
  const renewed = deviceToken
    ? await sendWith(deviceToken, (api) => api.POST('/kitchens/manage/renew'))
    : undefined;
  await sendWith(renewed?.isOk() ? renewed.value.token : token, (api) =>
    api.POST('/kitchens/manage/logout'),
  );
}

/** Closes the open kitchen and forgets this device, here at once and on the server if it can. */
export function closeKitchen(): void {
  const session = ownerSession.get();
  if (!session) return;
  void endOwnerSession(session);
  ownerSession.set(null);
}

/** Takes the place of any kitchen that is open. */
export function openKitchen({ kitchenId, token, deviceToken }: OwnerSession): void {
  const last = ownerSession.get();
  if (last) void endOwnerSession(last);
  ownerSession.set({ kitchenId, token, deviceToken });
}

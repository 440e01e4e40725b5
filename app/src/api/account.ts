import { useEffect } from 'react';
import { currentLanguage, useTranslation } from '../i18n/i18n';
import { send, sendWith } from './client';
import { useApiQuery } from './queries';
import { dinerSession, ownerSession, useDiner, useOwner, type OwnerSession } from './sessions';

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

/** Keeps the reviewer flag true on this device, and the language of messages true on the server. */
export function useAccountSync(): void {
  useTranslation();
  const language = currentLanguage();
  const userId = useDiner()?.id;
  const me = useApiQuery({
    key: ['diner', 'me'],
    enabled: userId !== undefined,
    call: (api) => api.GET('/me'),
  }).data;

  useEffect(() => {
    const session = dinerSession.get();
    if (me && session?.user.id === me.id && session.user.isReviewer !== me.isReviewer) {
      dinerSession.set({ ...session, user: me });
    }
  }, [me]);

  useEffect(() => {
    if (userId) void send('diner', (api) => api.PATCH('/me', { body: { language } }));
  }, [userId, language]);

  const id = useOwner()?.kitchenId;
  useEffect(() => {
    if (id)
      void send('owner', (api) =>
        api.PATCH('/kitchens/{id}/settings', { params: { path: { id } }, body: { language } }),
      );
  }, [id, language]);
}

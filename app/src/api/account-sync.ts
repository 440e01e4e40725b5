import { useEffect } from 'react';
import { currentLanguage, useTranslation } from '../i18n/i18n';
import { send } from './client';
import { useApiQuery } from './queries';
import { dinerSession, useDiner, useOwner } from './sessions';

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

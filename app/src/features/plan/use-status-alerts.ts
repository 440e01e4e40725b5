import { useEffect } from 'react';
import * as v from 'valibot';
import { readDraft, saveDraft } from '../../api/drafts';
import type { PlanRequest } from '../../api/plans';
import { queryClient } from '../../api/query-client';
import { useTranslation } from '../../i18n/i18n';
import { announce } from '../../platform/accessibility';
import { notify } from '../../platform/notifications';

const key = ['diner', 'seen-statuses'] as const;
const shape = v.record(v.string(), v.string());

/** Tells the diner when a refresh finds that a request's status has changed. */
export function useStatusAlerts(requests: readonly PlanRequest[] | undefined): void {
  const { t } = useTranslation();
  useEffect(() => {
    if (!requests) return;
    const seen = readDraft(key, shape) ?? {};
    saveDraft(key, Object.fromEntries(requests.map(({ id, status }) => [id, status])));
    // What changes during the diner's own write is no news.
    if (queryClient.isMutating() > 0) return;
    for (const { id, status, kitchenName } of requests) {
      if ((seen[id] ?? status) === status || status === 'cancelled') continue;
      const news = t('plan.statusChanged', {
        kitchen: kitchenName,
        status: t(`common.status.${status}`),
      });
      announce(news);
      notify(t('common.appName'), news).catch(console.warn);
    }
  }, [requests, t]);
}

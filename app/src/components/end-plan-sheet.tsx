import { lastPlannableDay, type IsoDate } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../api/clock';
import { useApiMutation } from '../api/mutations';
import type { Party } from '../api/plans';
import { formatDay } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { Calendar } from '../ui/calendar';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { showToast } from '../ui/toast';
import { ErrorNotice } from './errors';
import { WriteButton } from './write-button';

export function EndPlanSheet({
  party,
  requestId: id,
  onClose,
}: {
  party: Party;
  requestId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [lastDay, setLastDay] = useState<IsoDate>();
  const end = useApiMutation({
    as: party,
    call: (api, day: IsoDate) =>
      api.POST('/requests/{id}/end', { params: { path: { id } }, body: { lastDay: day } }),
    onSuccess(_, day) {
      onClose();
      showToast(t('plan.ended', { date: formatDay(day) }));
    },
  });
  return (
    <Sheet
      title={t('plan.end')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={end.error} />
          <WriteButton
            variant="danger"
            label={
              lastDay
                ? t('plan.endOn', { date: formatDay(lastDay) })
                : t('common.fillField', { field: t('plan.lastDay') })
            }
            disabled={!lastDay}
            busy={end.isPending}
            onPress={() => {
              if (lastDay) end.mutate(lastDay);
            }}
          />
        </>
      }
    >
      <Text color="muted">{t('plan.endMessage')}</Text>
      <Calendar
        today={today}
        min={today}
        max={lastPlannableDay(today)}
        selected={lastDay}
        onPick={setLastDay}
      />
    </Sheet>
  );
}

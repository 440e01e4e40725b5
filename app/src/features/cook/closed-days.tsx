import { meals as allMeals, type Meal } from '@tiffin/core';
import { slotRuns, type SlotRun } from '@tiffin/core/slot-runs';
import { useState, type ReactNode } from 'react';
import { useKitchenId } from '../../api/managed-kitchen';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { Confirm } from '../../components/confirm';
import { ErrorNotice } from '../../components/errors';
import { RangeSheet, type RangeChange } from '../../components/range-sheet';
import { formatMeals, formatRange } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Section, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function ClosedDays({ served }: { served: readonly Meal[] }): ReactNode {
  const { t } = useTranslation();
  const params = { path: { id: useKitchenId() } };
  const [closing, setClosing] = useState(false);
  const [reopening, setReopening] = useState<SlotRun>();
  const isAllDay = (meals: readonly Meal[]) => served.every((meal) => meals.includes(meal));

  const query = useApiQuery({
    key: ['owner', 'closures'],
    call: (api) => api.GET('/kitchens/{id}/closures', { params }),
  });
  const change = useApiMutation({
    as: 'owner',
    call: (api, { from, to, meals, off }: RangeChange) =>
      api.PUT('/kitchens/{id}/closures', {
        params,
        // A whole day stays closed even if the menu gains another meal before then.
        body: { from, to, meals: isAllDay(meals) ? [...allMeals] : meals, closed: off },
      }),
    onSuccess: (_answer, range) =>
      showToast(
        t(range.off ? 'cook.kitchen.closedToast' : 'cook.kitchen.reopenedToast', {
          days: formatRange(range),
        }),
      ),
  });

  return (
    <Section title={t('cook.kitchen.closedDays')} hint={t('cook.kitchen.closedHint')}>
      {slotRuns(query.data?.closures ?? []).map((run) => (
        <Card key={run.from} style={{ paddingVertical: 8, paddingRight: 4 }}>
          <Row wrap spread>
            <Stack gap={0} style={{ maxWidth: '100%' }}>
              <Text bold>{formatRange(run)}</Text>
              <Text preset="small" color="muted">
                {isAllDay(run.meals) ? t('cook.kitchen.allDay') : formatMeals(run.meals)}
              </Text>
            </Stack>
            <Button
              compact
              variant="quiet"
              label={t('cook.kitchen.reopen')}
              spokenLabel={t('cook.kitchen.reopenDays', { days: formatRange(run) })}
              onPress={() => setReopening(run)}
            />
          </Row>
        </Card>
      ))}
      {!query.data && <ErrorNotice error={query.error} />}
      <Button
        variant="secondary"
        icon="calendar-off"
        label={t('cook.kitchen.close')}
        onPress={() => {
          change.reset();
          setClosing(true);
        }}
      />
      {closing && (
        <RangeSheet
          title={t('cook.kitchen.closedDays')}
          meals={served}
          offLabel={t('cook.kitchen.closeSend')}
          backLabel={t('cook.kitchen.reopenSend')}
          change={change}
          onClose={() => setClosing(false)}
        />
      )}
      {reopening && (
        <Confirm
          title={t('cook.kitchen.reopenDays', { days: formatRange(reopening) })}
          message={t('cook.kitchen.reopenMessage')}
          confirmLabel={t('cook.kitchen.reopen')}
          onConfirm={() => change.mutateAsync({ ...reopening, off: false })}
          onClose={() => setReopening(undefined)}
        />
      )}
    </Section>
  );
}

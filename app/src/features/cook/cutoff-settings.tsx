import type { Cutoffs, Meal } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../api/cook-settings';
import { ErrorNotice } from '../../components/errors';
import { mealIcons } from '../../components/meal-icons';
import { WriteButton } from '../../components/write-button';
import { formatTime } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Section } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

const quarters = ['00', '15', '30', '45'];

function CutoffSheet({
  cutoffs,
  meal,
  onClose,
}: {
  cutoffs: Cutoffs;
  meal: Meal;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const save = useSettings();
  const [cutoff, setCutoff] = useState(cutoffs[meal]);
  const hour = Number(cutoff.time.slice(0, 2));
  const minutes = cutoff.time.slice(3);
  const setTime = (newHour: number, newMinutes: string) =>
    setCutoff({ ...cutoff, time: `${String((newHour + 24) % 24).padStart(2, '0')}:${newMinutes}` });
  return (
    <Sheet
      title={t('cook.kitchen.cutoffTitle', { meal: t(`common.meal.${meal}`) })}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <WriteButton
            label={t('common.save')}
            busy={save.isPending}
            onPress={() =>
              save.mutate({ cutoffs: { ...cutoffs, [meal]: cutoff } }, { onSuccess: onClose })
            }
          />
        </>
      }
    >
      <Segmented
        label={t('cook.today.day')}
        options={[
          { value: true, label: t('cook.kitchen.dayBefore') },
          { value: false, label: t('cook.kitchen.sameDay') },
        ]}
        value={cutoff.dayBefore}
        onChange={(dayBefore) => setCutoff({ ...cutoff, dayBefore })}
      />
      <Row spread>
        <IconButton
          tinted
          icon="minus"
          label={t('cook.kitchen.earlier')}
          onPress={() => setTime(hour - 1, minutes)}
        />
        <Text preset="display" maxScale={1} center aria-live="polite">
          {formatTime(cutoff.time)}
        </Text>
        <IconButton
          tinted
          icon="plus"
          label={t('cook.kitchen.later')}
          onPress={() => setTime(hour + 1, minutes)}
        />
      </Row>
      <Segmented
        label={t('cook.kitchen.minutes')}
        options={quarters.map((value) => ({ value, label: `:${value}` }))}
        value={minutes}
        onChange={(picked) => setTime(hour, picked)}
      />
    </Sheet>
  );
}

export function CutoffSettings({
  cutoffs,
  served,
}: {
  cutoffs: Cutoffs;
  served: readonly Meal[];
}): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<Meal>();
  return (
    <Section title={t('cook.kitchen.cutoffs')} hint={t('cook.kitchen.cutoffsHint')}>
      <Card flush>
        {served.map((meal) => (
          <ListRow
            key={meal}
            icon={mealIcons[meal]}
            title={t(`common.meal.${meal}`)}
            detail={t(
              cutoffs[meal].dayBefore
                ? 'cook.kitchen.cutoffDayBefore'
                : 'cook.kitchen.cutoffSameDay',
              {
                time: formatTime(cutoffs[meal].time),
              },
            )}
            onPress={() => setEditing(meal)}
          />
        ))}
      </Card>
      {editing && (
        <CutoffSheet cutoffs={cutoffs} meal={editing} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}

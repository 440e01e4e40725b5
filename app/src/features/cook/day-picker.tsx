import { addDays, lastPlannableDay, type IsoDate } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api/clock';
import { formatDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Calendar } from '../../ui/calendar';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';

interface Props {
  label: string;
  date: IsoDate;
  min?: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** Today and tomorrow in one tap, and any other day from a calendar. */
export function DayPicker({ label, date, min, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const [choosing, setChoosing] = useState(false);
  const isNear = date === today || date === tomorrow;
  return (
    <>
      <Segmented
        label={label}
        options={[
          { value: today, label: t('common.today') },
          { value: tomorrow, label: t('common.tomorrow') },
          { value: null, label: isNear ? t('cook.today.otherDay') : formatDay(date) },
        ]}
        value={isNear ? date : null}
        onChange={(picked) => (picked === null ? setChoosing(true) : onChange(picked))}
      />
      <Sheet open={choosing} title={t('cook.today.chooseDay')} onClose={() => setChoosing(false)}>
        <Calendar
          today={today}
          selected={date}
          min={min}
          max={lastPlannableDay(today)}
          onPick={(picked) => {
            setChoosing(false);
            onChange(picked);
          }}
        />
      </Sheet>
    </>
  );
}

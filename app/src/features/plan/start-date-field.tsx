import { isAllowedStart, type IsoDate } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../api/clock';
import type { BoundField } from '../../components/form-fields';
import { formatRelativeDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Calendar } from '../../ui/calendar';
import { Card } from '../../ui/card';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { size, useTheme } from '../../ui/theme';

/** A day past the limit can be picked, so that the field can say why it will not do. */
export function StartDateField({ value, onPick, error }: BoundField<IsoDate>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const label = t('plan.subscribe.startDate');
  const shown = formatRelativeDay(value, today);
  return (
    <Field label={label} error={error}>
      <Card
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={{
          paddingVertical: 12,
          paddingHorizontal: 14,
          borderRadius: size.controlRadius,
          borderColor: colors[error ? 'danger' : 'outline'],
        }}
      >
        <Row>
          <Icon name="calendar" color="muted" />
          <Text style={{ flex: 1 }}>{shown}</Text>
          <Icon name="chevron-down" color="muted" />
        </Row>
      </Card>
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Calendar
          today={today}
          min={today}
          selected={value}
          isMuted={(date) => !isAllowedStart(date, today)}
          onPick={(date) => {
            onPick(date);
            setOpen(false);
          }}
        />
        <Text preset="small" color="muted" center>
          {t('fieldErrors.start_date_range')}
        </Text>
      </Sheet>
    </Field>
  );
}

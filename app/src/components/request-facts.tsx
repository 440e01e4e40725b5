import type { ReactNode } from 'react';
import { useToday } from '../api/clock';
import type { PlanRequest } from '../api/plans';
import { formatDay, formatMeals } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { Fact } from '../ui/fact';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { Price } from './price';

/** What was asked for: plan, price, meals, start and place. */
export function RequestFacts({
  request,
  addressAction,
}: {
  request: PlanRequest;
  addressAction?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const started = request.startDate <= useToday();
  return (
    <Stack gap={4}>
      <Row wrap spread style={{ rowGap: 0 }}>
        <Text style={{ fontWeight: '500' }}>
          {t('common.mealsPerDay', { count: request.mealsPerDay })}
        </Text>
        {request.monthlyPrice !== null && <Price amount={request.monthlyPrice} />}
      </Row>
      <Fact small icon="tiffin" text={formatMeals(request.meals)} />
      <Fact
        small
        icon="calendar"
        text={t(started ? 'plan.started' : 'plan.starts', { date: formatDay(request.startDate) })}
      />
      <Row align="flex-start">
        <Stack grow>
          <Fact
            small
            icon="pin"
            text={[request.areaName, request.addressNotes].filter(Boolean).join(' · ')}
          />
        </Stack>
        {addressAction ? <Stack style={{ margin: -12 }}>{addressAction}</Stack> : null}
      </Row>
    </Stack>
  );
}

import { useSelector } from '@tanstack/react-form';
import {
  isAllowedStart,
  isIsoDate,
  limits,
  meals,
  offeredPlans,
  planSizes,
  priceKeys,
  requestFields,
  startDateRange,
  type IsoDate,
} from '@tiffin/core';
import { useMemo, type ReactNode } from 'react';
import * as v from 'valibot';
import { useToday } from '../../api/clock';
import { kitchenKey, useAreas, useKitchen, type Area, type Kitchen } from '../../api/kitchens';
import { useApiMutation } from '../../api/mutations';
import { AreaChoice } from '../../components/choice-chips';
import { FormField, FormText } from '../../components/form-fields';
import { Price } from '../../components/price';
import { NoAnswer, usableData } from '../../components/query-state';
import { useGo, useParams } from '../../components/routes';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { useTranslation } from '../../i18n/i18n';
import { askToNotify } from '../../platform/notifications';
import { Card } from '../../ui/card';
import { Fact } from '../../ui/fact';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { choiceOf, planChoiceSchema, PlanPicker } from './plan-choice';
import { StartDateField } from './start-date-field';

export function SubscribeScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useKitchen(useParams<'Subscribe'>().id);
  const areas = useAreas();
  const kitchen = usableData(query);
  if (kitchen && areas.data) {
    return (
      <SubscribeForm
        key={kitchen.id}
        kitchen={kitchen}
        areas={areas.data.areas.filter(({ id }) => kitchen.areaIds.includes(id))}
      />
    );
  }
  return (
    <Screen title={t('plan.subscribe.title')}>
      <NoAnswer query={kitchen ? areas : query} />
    </Screen>
  );
}

const shape = v.object({
  plan: v.object({ mealsPerDay: v.picklist(planSizes), meals: v.array(v.picklist(meals)) }),
  startDate: v.pipe(v.string(), v.check(isIsoDate)),
  areaId: v.string(),
  addressNotes: v.string(),
  name: v.string(),
});

const schemaFor = (kitchen: Kitchen, today: IsoDate) =>
  v.object({
    plan: planChoiceSchema(kitchen),
    startDate: v.pipe(
      v.string(),
      v.check((date) => isAllowedStart(date, today), 'start_date_range'),
    ),
    areaId: v.picklist(kitchen.areaIds, 'area_required'),
    addressNotes: requestFields.addressNotes,
    name: requestFields.name,
  });

function SubscribeForm({ kitchen, areas }: { kitchen: Kitchen; areas: Area[] }) {
  const { t } = useTranslation();
  const go = useGo();
  const { largeText } = useTheme();
  const today = useToday();
  const schema = useMemo(() => schemaFor(kitchen, today), [kitchen, today]);
  const send = useApiMutation({
    as: 'diner',
    // After `price_changed`, the form shows the new price, and Submit confirms that one.
    refresh: [['diner'], kitchenKey(kitchen.id)],
    call: (api, { plan, ...rest }: v.InferOutput<typeof schema>) =>
      api.POST('/requests', { body: { kitchenId: kitchen.id, ...plan, ...rest } }),
    onSuccess() {
      go.tab('MyPlan');
      showToast(t('plan.subscribe.sent'));
      askToNotify(t('plan.notificationChannel')).catch(console.warn);
    },
  });
  const form = useSchemaForm({
    schema,
    defaultValues: {
      plan: choiceOf(kitchen, offeredPlans(kitchen)[0]?.mealsPerDay ?? 1),
      startDate: startDateRange(today).min,
      // With several areas, a guess could send the meals to the wrong one.
      areaId: (areas.length === 1 ? areas[0]?.id : undefined) ?? '',
      addressNotes: '',
      name: '',
    },
    draft: { key: ['diner', 'subscribe', kitchen.id], shape },
    onSubmit: send.mutateAsync,
  });
  const mealsPerDay = useSelector(form.api.store, ({ values }) => values.plan.mealsPerDay);
  const price = kitchen[priceKeys[mealsPerDay]];
  const labels = {
    plan: t('plan.subscribe.plan'),
    startDate: t('plan.subscribe.startDate'),
    areaId: t('plan.subscribe.area'),
    addressNotes: t('plan.subscribe.address'),
    name: t('plan.subscribe.name'),
  };

  return (
    <Screen
      title={t('plan.subscribe.title')}
      subtitle={kitchen.name}
      footer={
        <>
          {price !== undefined && !largeText && (
            <Row wrap spread style={{ rowGap: 0 }}>
              <Text color="muted">{t('common.mealsPerDay', { count: mealsPerDay })}</Text>
              <Price amount={price} />
            </Row>
          )}
          <SubmitButton form={form} label={t('common.submit')} fieldLabels={labels} />
        </>
      }
    >
      <FormField form={form} name="plan">
        {(field) => <PlanPicker offer={kitchen} {...field} />}
      </FormField>
      <FormField form={form} name="startDate">
        {(field) => <StartDateField {...field} />}
      </FormField>
      <FormField form={form} name="areaId">
        {(field) => <AreaChoice label={labels.areaId} areas={areas} {...field} />}
      </FormField>
      <FormText
        form={form}
        name="addressNotes"
        label={labels.addressNotes}
        hint={t('plan.subscribe.addressHint')}
        lines={2}
        limit={limits.note}
        autoComplete="street-address"
      />
      <FormText
        form={form}
        name="name"
        label={labels.name}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Card tone="neutral" gap={8}>
        <Fact small icon="info" text={t('plan.subscribe.payment')} />
        <Fact small icon="eye" text={t('plan.subscribe.shared')} />
      </Card>
    </Screen>
  );
}

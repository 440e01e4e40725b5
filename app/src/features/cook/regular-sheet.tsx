import {
  dateField,
  inMealOrder,
  limits,
  localPhone,
  meals,
  mealsServed,
  regularFields,
} from '@tiffin/core';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useToday } from '../../api/clock';
import type { Area } from '../../api/kitchens';
import type { ManagedKitchen } from '../../api/managed-kitchen';
import { useApiMutation } from '../../api/mutations';
import type { PlanRequest } from '../../api/plans';
import { AreaChoice, MealChips } from '../../components/choice-chips';
import { FormField, FormText, PhoneField } from '../../components/form-fields';
import { NoAnswer } from '../../components/query-state';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { useTranslation } from '../../i18n/i18n';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { DayPicker } from './day-picker';
import { useServedAreas } from './use-served-areas';

const schema = v.object({ ...regularFields, startDate: v.optional(dateField) });
const shape = v.object({
  name: v.string(),
  phone: v.string(),
  areaId: v.string(),
  address: v.string(),
  meals: v.array(v.picklist(meals)),
  startDate: v.optional(v.string()),
});

interface Props {
  /** Left out to add one. */
  regular?: PlanRequest;
  onSaved?: (saved: PlanRequest) => void;
  onClose: () => void;
}

export function RegularSheet(props: Props): ReactNode {
  const { t } = useTranslation();
  const { kitchen, areas, waitingFor } = useServedAreas();
  const title = t(props.regular ? 'cook.customers.edit' : 'cook.customers.add');
  if (kitchen && areas)
    return <RegularForm {...props} title={title} kitchen={kitchen} areas={areas} />;
  return (
    <Sheet title={title} onClose={props.onClose}>
      <NoAnswer query={waitingFor} />
    </Sheet>
  );
}

interface FormProps extends Props {
  title: string;
  kitchen: ManagedKitchen;
  areas: readonly Area[];
}

function RegularForm({ title, kitchen, areas: served, regular, onSaved, onClose }: FormProps) {
  const { t } = useTranslation();
  const today = useToday();
  // A regular may keep an area or a meal that the listing has since dropped.
  const areas =
    regular && !served.some(({ id }) => id === regular.areaId)
      ? [...served, { id: regular.areaId, name: regular.areaName }]
      : served;
  const offered = inMealOrder([
    ...mealsServed([...kitchen.listing.menu, ...(kitchen.live?.menu ?? [])]),
    ...(regular?.meals ?? []),
  ]);

  const save = useApiMutation({
    as: 'owner',
    call: (api, body: v.InferOutput<typeof schema>) =>
      regular
        ? api.PUT('/regulars/{id}', { params: { path: { id: regular.id } }, body })
        : api.POST('/kitchens/{id}/regulars', { params: { path: { id: kitchen.id } }, body }),
    onSuccess(saved) {
      onClose();
      onSaved?.(saved);
      showToast(t(regular ? 'cook.customers.saved' : 'cook.customers.added', { name: saved.name }));
    },
  });
  const defaultValues: v.InferOutput<typeof shape> = {
    name: regular?.name ?? '',
    phone: regular?.dinerPhone ? localPhone(regular.dinerPhone) : '',
    areaId: regular?.areaId ?? (areas.length === 1 ? areas[0]?.id : undefined) ?? '',
    address: regular?.addressNotes ?? '',
    meals: regular?.meals ?? (offered.length === 1 ? offered : []),
  };
  const form = useSchemaForm({
    schema,
    defaultValues,
    draft: { key: ['owner', 'regular', regular?.id ?? 'new'], shape },
    onSubmit: save.mutateAsync,
  });
  const labels = {
    name: t('cook.customers.name'),
    phone: t('cook.customers.phone'),
    areaId: t('cook.customers.area'),
    address: t('cook.customers.address'),
    meals: t('common.meals'),
    startDate: t('cook.customers.firstDay'),
  };

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.save')} fieldLabels={labels} />}
    >
      <FormText
        form={form}
        name="name"
        label={labels.name}
        autoComplete="off"
        autoCapitalize="words"
      />
      <PhoneField form={form} name="phone" label={labels.phone} autoComplete="off" />
      <FormField form={form} name="meals">
        {(field) => (
          <>
            <MealChips {...field} label={labels.meals} offered={offered} />
            {regular &&
              regular.startDate < today &&
              inMealOrder(field.value).join() !== regular.meals.join() && (
                <Notice message={t('cook.customers.mealsChangeHint')} />
              )}
          </>
        )}
      </FormField>
      <FormField form={form} name="areaId">
        {(field) => <AreaChoice {...field} label={labels.areaId} areas={areas} />}
      </FormField>
      <FormText form={form} name="address" label={labels.address} limit={limits.note} />
      {!regular && (
        <FormField form={form} name="startDate">
          {({ value, onPick, error }) => (
            <Field label={labels.startDate} error={error}>
              <DayPicker
                label={labels.startDate}
                date={value ?? today}
                min={today}
                onChange={onPick}
              />
            </Field>
          )}
        </FormField>
      )}
    </Sheet>
  );
}

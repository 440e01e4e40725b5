import { useMemo, type ReactNode } from 'react';
import * as v from 'valibot';
import type { Kitchen } from '../../api/kitchens';
import { useApiMutation } from '../../api/mutations';
import type { PlanRequest } from '../../api/plans';
import { useApiQuery } from '../../api/queries';
import { FormField } from '../../components/form-fields';
import { QueryState } from '../../components/query-state';
import { useGo } from '../../components/routes';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { useTranslation } from '../../i18n/i18n';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { planChoiceSchema, PlanPicker } from './plan-choice';

export function ChangeSheet({
  request,
  onClose,
}: {
  request: PlanRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id } = request;
  const query = useApiQuery({
    key: ['diner', 'offer', id],
    call: (api) => api.GET('/requests/{id}/kitchen', { params: { path: { id } } }),
  });
  return (
    <Sheet title={t('plan.change')} onClose={onClose}>
      <QueryState query={query} notFound={<Text>{t('browse.gone')}</Text>}>
        {(kitchen) => <ChangeForm request={request} kitchen={kitchen} onSent={onClose} />}
      </QueryState>
    </Sheet>
  );
}

function ChangeForm({
  request: { id, mealsPerDay, meals },
  kitchen,
  onSent,
}: {
  request: PlanRequest;
  kitchen: Kitchen;
  onSent: () => void;
}) {
  const { t } = useTranslation();
  const go = useGo();
  const schema = useMemo(() => v.object({ plan: planChoiceSchema(kitchen) }), [kitchen]);
  const propose = useApiMutation({
    as: 'diner',
    call: (api, { plan }: v.InferOutput<typeof schema>) =>
      api.POST('/requests/{id}/change', { params: { path: { id } }, body: plan }),
    onSuccess() {
      onSent();
      go.tab('MyPlan');
      showToast(t('plan.subscribe.sent'));
    },
  });
  const form = useSchemaForm({
    schema,
    defaultValues: { plan: { mealsPerDay, meals } },
    onSubmit: propose.mutateAsync,
  });
  return (
    <>
      <Text color="muted">{t('plan.changeMessage')}</Text>
      <FormField form={form} name="plan">
        {(field) => <PlanPicker offer={kitchen} {...field} />}
      </FormField>
      <SubmitButton
        form={form}
        label={t('plan.changeSend')}
        fieldLabels={{ plan: t('plan.subscribe.plan') }}
      />
    </>
  );
}

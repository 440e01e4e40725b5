import { noteField, limits, reportReasons, type ReportReason } from '@tiffin/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { useApiMutation } from '../../api/mutations';
import { FormField, FormText } from '../../components/form-fields';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { useTranslation } from '../../i18n/i18n';
import { Field } from '../../ui/field';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';
import { Radio } from '../../ui/toggles';

const schema = v.object({ reason: v.picklist(reportReasons, 'required'), note: noteField });
const shape = v.object({ reason: v.nullable(v.picklist(reportReasons)), note: v.string() });
const blank: { reason: ReportReason | null; note: string } = { reason: null, note: '' };

export function ReportSheet({
  kitchenId: id,
  onClose,
}: {
  kitchenId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const report = useApiMutation({
    as: 'diner',
    refresh: [],
    call: (api, body: v.InferOutput<typeof schema>) =>
      api.POST('/kitchens/{id}/reports', { params: { path: { id } }, body }),
    onSuccess() {
      onClose();
      showToast(t('browse.reportSent'));
    },
  });
  const form = useSchemaForm({
    schema,
    defaultValues: blank,
    draft: { key: ['diner', 'report', id], shape },
    onSubmit: report.mutateAsync,
  });

  return (
    <Sheet
      title={t('browse.report')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('browse.reportSend')}
          fieldLabels={{ reason: t('browse.reportReason'), note: t('browse.reportNote') }}
        />
      }
    >
      <FormField form={form} name="reason">
        {({ value, onPick }) => (
          <Field label={t('browse.reportReason')}>
            <View role="radiogroup" aria-label={t('browse.reportReason')}>
              {reportReasons.map((reason) => (
                <Radio
                  key={reason}
                  label={t(`common.reportReason.${reason}`)}
                  checked={reason === value}
                  onChange={() => onPick(reason)}
                />
              ))}
            </View>
          </Field>
        )}
      </FormField>
      <FormText
        form={form}
        name="note"
        label={t('browse.reportNote')}
        hint={t('browse.reportHint')}
        lines={2}
        limit={limits.note}
      />
    </Sheet>
  );
}

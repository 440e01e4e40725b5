import { manageCodeField, phoneField } from '@tiffin/core';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { openKitchen } from '../../api/account';
import { useApiMutation } from '../../api/mutations';
import { FormField, ManageCodeField, PhoneField } from '../../components/form-fields';
import { useGo } from '../../components/routes';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Checkbox } from '../../ui/toggles';

const schema = v.object({ phone: phoneField, code: manageCodeField, remember: v.boolean() });

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const open = useApiMutation({
    as: 'public',
    refresh: [],
    call: (api, body: v.InferOutput<typeof schema>) => api.POST('/kitchens/manage', { body }),
    onSuccess(session) {
      openKitchen(session);
      go.tab('MyKitchen');
    },
  });
  const form = useSchemaForm({
    schema,
    defaultValues: { phone: '', code: '', remember: false },
    onSubmit: open.mutateAsync,
  });
  return (
    <Screen
      title={t('listing.manageLink')}
      footer={
        <SubmitButton
          form={form}
          label={t('listing.open')}
          fieldLabels={{ phone: t('common.phone'), code: t('common.manageCode') }}
        />
      }
    >
      <Text color="muted">{t('listing.manageIntro')}</Text>
      <PhoneField form={form} name="phone" />
      <ManageCodeField form={form} name="code" onSubmitEditing={form.submit} />
      <FormField form={form} name="remember">
        {({ value, onPick }) => (
          <Checkbox
            label={t('listing.remember')}
            hint={t('listing.rememberHint')}
            checked={value}
            onChange={onPick}
          />
        )}
      </FormField>
      <Button
        variant="quiet"
        icon="key"
        label={t('listing.lostCode')}
        onPress={() => go.to('LostCode')}
      />
    </Screen>
  );
}

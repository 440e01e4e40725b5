import { localPhone, phoneField } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { PhoneField } from '../../components/form-fields';
import { useGo } from '../../components/routes';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { signInErrorText, useSendCode } from './sign-in-calls';
import { StepIntro } from './step-intro';

const schema = v.object({ phone: phoneField });

export function PhoneStep({
  phone,
  onSent,
}: {
  phone: string;
  onSent: (phone: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const sendCode = useSendCode();
  const form = useSchemaForm({
    schema,
    defaultValues: { phone: localPhone(phone).trim() },
    async onSubmit(values) {
      await sendCode.mutateAsync(values.phone);
      onSent(values.phone);
    },
  });
  return (
    <Screen
      title={t('account.signIn')}
      footer={
        <SubmitButton
          form={form}
          label={t('account.sendCode')}
          fieldLabels={{ phone: t('common.phone') }}
          describeError={signInErrorText}
        />
      }
    >
      <StepIntro title={t('account.phoneTitle')} message={t('account.phoneMessage')} />
      <PhoneField form={form} name="phone" autoFocus onSubmitEditing={form.submit} />
      <Button
        variant="quiet"
        compact
        icon="lock"
        label={t('account.privacy.title')}
        onPress={() => go.to('Privacy')}
      />
    </Screen>
  );
}

import { localPhone, phoneField } from '@tiffin/core';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useTranslation } from '../i18n/i18n';
import { Screen } from '../ui/screen';
import { signInErrorText } from './errors';
import { PhoneField } from './form-fields';
import { PrivacyLink } from './privacy-link';
import { StepIntro } from './step-intro';
import { SubmitButton } from './submit-button';
import { useSchemaForm } from './use-schema-form';

interface Props {
  title: string;
  message: string;
  /** The number to start from, in E.164, or empty. */
  phone: string;
  onSend: (phone: string) => Promise<unknown>;
}

const schema = v.object({ phone: phoneField });

/** The first screen of proving a phone number, for a diner or for a kitchen. */
export function PhoneStep({ title, message, phone, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema,
    defaultValues: { phone: localPhone(phone).trim() },
    onSubmit: (values) => onSend(values.phone),
  });
  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          form={form}
          label={t('account.sendCode')}
          fieldLabels={{ phone: t('common.phone') }}
          describeError={signInErrorText}
        />
      }
    >
      <StepIntro title={t('account.phoneTitle')} message={message} />
      <PhoneField form={form} name="phone" autoFocus onSubmitEditing={form.submit} />
      <PrivacyLink />
    </Screen>
  );
}

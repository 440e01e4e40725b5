import { localPhone, phoneField } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useTranslation } from '../i18n/i18n';
import { Screen } from '../ui/screen';
import { CodeStep } from './code-step';
import { signInErrorText } from './errors';
import { PhoneField } from './form-fields';
import { PrivacyLink } from './privacy-link';
import { StepIntro } from './step-intro';
import { SubmitButton } from './submit-button';
import { useSchemaForm } from './use-schema-form';

export interface Proof {
  phone: string;
  code: string;
}

interface Props {
  title: string;
  message: string;
  onSend: (phone: string) => Promise<unknown>;
  onVerify: (proof: Proof) => Promise<unknown>;
}

/** Proves a phone, for a diner or for a kitchen: the number, then the code that was sent to it. */
export function PhoneProof({ title, message, onSend, onVerify }: Props): ReactNode {
  const [{ phone, sent }, setStep] = useState({ phone: '', sent: false });
  return sent ? (
    <CodeStep
      title={title}
      phone={phone}
      onVerify={(code) => onVerify({ phone, code })}
      onResend={() => onSend(phone)}
      onChangeNumber={() => setStep({ phone, sent: false })}
    />
  ) : (
    <PhoneStep
      title={title}
      message={message}
      phone={phone}
      onSend={(number) => onSend(number).then(() => setStep({ phone: number, sent: true }))}
    />
  );
}

const schema = v.object({ phone: phoneField });

function PhoneStep({ title, message, phone, onSend }: Omit<Props, 'onVerify'> & { phone: string }) {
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

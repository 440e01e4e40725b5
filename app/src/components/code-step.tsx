import { smsCodeField } from '@tiffin/core';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useService } from '../api/service';
import { formatPhone } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { signInErrorText } from './errors';
import { SmsCodeField } from './form-fields';
import { ResendButton } from './resend-button';
import { StepIntro } from './step-intro';
import { SubmitButton } from './submit-button';
import { useSchemaForm } from './use-schema-form';

interface Props {
  title: string;
  phone: string;
  onVerify: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onChangeNumber?: () => void;
}

const schema = v.object({ code: smsCodeField });

/** The second screen of proving a phone number. */
export function CodeStep({ title, phone, onVerify, onResend, onChangeNumber }: Props): ReactNode {
  const { t } = useTranslation();
  const demo = useService()?.demo;
  const form = useSchemaForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => onVerify(code),
  });
  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          form={form}
          label={t('account.verify')}
          fieldLabels={{ code: t('common.smsCode') }}
          describeError={signInErrorText}
        />
      }
    >
      <StepIntro
        title={t('account.codeTitle')}
        message={t('account.codeMessage', { phone: formatPhone(phone) })}
      />
      <SmsCodeField form={form} name="code" autoFocus onSubmitEditing={form.submit} />
      {demo && <Notice tone="accent" message={t('browse.demo')} />}
      <Row wrap spread>
        {onChangeNumber && (
          <Button
            variant="quiet"
            compact
            label={t('account.changeNumber')}
            onPress={onChangeNumber}
          />
        )}
        <ResendButton onResend={onResend} />
      </Row>
    </Screen>
  );
}

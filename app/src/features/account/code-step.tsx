import { smsCodeField } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useService } from '../../api/service';
import { SmsCodeField } from '../../components/form-fields';
import { ResendButton } from '../../components/resend-button';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { formatPhone } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { signInErrorText, useSendCode, useVerifyCode } from './sign-in-calls';
import { StepIntro } from './step-intro';

const schema = v.object({ code: smsCodeField });

export function CodeStep({
  phone,
  onChangeNumber,
}: {
  phone: string;
  onChangeNumber: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const demo = useService()?.demo;
  const sendCode = useSendCode();
  const verify = useVerifyCode(phone);
  const form = useSchemaForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => verify.mutateAsync(code),
  });
  return (
    <Screen
      title={t('account.signIn')}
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
        <Button
          variant="quiet"
          compact
          label={t('account.changeNumber')}
          onPress={onChangeNumber}
        />
        <ResendButton
          onResend={() => sendCode.mutateAsync(phone)}
          describeError={signInErrorText}
        />
      </Row>
    </Screen>
  );
}

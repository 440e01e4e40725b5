import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { dinerSession, useDiner } from '../../api/sessions';
import { CodeStep } from '../../components/code-step';
import { PhoneStep } from '../../components/phone-step';
import { useGo, useParams } from '../../components/routes';
import { currentLanguage, useTranslation } from '../../i18n/i18n';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const subscribeTo = useParams<'SignIn'>()?.subscribeTo;
  const signedIn = useDiner() !== undefined;
  const focused = useIsFocused();
  const [sent, setSent] = useState(false);
  const language = currentLanguage();
  const send = useApiMutation({
    as: 'public',
    refresh: [],
    call: (api, number: string) => api.POST('/auth/start', { body: { phone: number, language } }),
  });
  const phone = send.variables ?? '';
  const verify = useApiMutation({
    as: 'public',
    refresh: [],
    call: (api, code: string) => api.POST('/auth/verify', { body: { phone, code, language } }),
    onSuccess: (session) => dinerSession.set(session),
  });

  useEffect(() => {
    if (!signedIn || !focused) return;
    if (subscribeTo) go.replace('Subscribe', { id: subscribeTo });
    else go.back();
  }, [signedIn, focused, subscribeTo, go]);

  const title = t('account.signIn');
  if (sent)
    return (
      <CodeStep
        title={title}
        phone={phone}
        onVerify={verify.mutateAsync}
        onResend={() => send.mutateAsync(phone)}
        onChangeNumber={() => setSent(false)}
      />
    );
  return (
    <PhoneStep
      title={title}
      message={t('account.phoneMessage')}
      phone={phone}
      onSend={(number) => send.mutateAsync(number).then(() => setSent(true))}
    />
  );
}

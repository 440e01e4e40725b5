import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { dinerSession, useDiner } from '../../api/sessions';
import { PhoneProof, type Proof } from '../../components/phone-proof';
import { useGo, useParams } from '../../components/routes';
import { currentLanguage, useTranslation } from '../../i18n/i18n';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const subscribeTo = useParams<'SignIn'>()?.subscribeTo;
  const signedIn = useDiner() !== undefined;
  const focused = useIsFocused();
  const language = currentLanguage();
  const send = useApiMutation({
    as: 'public',
    refresh: [],
    call: (api, phone: string) => api.POST('/auth/start', { body: { phone, language } }),
  });
  const verify = useApiMutation({
    as: 'public',
    refresh: [],
    call: (api, proof: Proof) => api.POST('/auth/verify', { body: { ...proof, language } }),
    onSuccess: (session) => dinerSession.set(session),
  });

  useEffect(() => {
    if (!signedIn || !focused) return;
    if (subscribeTo) go.replace('Subscribe', { id: subscribeTo });
    else go.back();
  }, [signedIn, focused, subscribeTo, go]);

  return (
    <PhoneProof
      title={t('account.signIn')}
      message={t('account.phoneMessage')}
      onSend={send.mutateAsync}
      onVerify={verify.mutateAsync}
    />
  );
}

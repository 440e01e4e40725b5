import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useDiner } from '../../api/sessions';
import { useGo, useParams } from '../../components/routes';
import { CodeStep } from './code-step';
import { PhoneStep } from './phone-step';

export function SignInScreen(): ReactNode {
  const go = useGo();
  const subscribeTo = useParams<'SignIn'>()?.subscribeTo;
  const signedIn = useDiner() !== undefined;
  const focused = useIsFocused();
  const [step, setStep] = useState({ phone: '', sent: false });

  useEffect(() => {
    if (!signedIn || !focused) return;
    if (subscribeTo) go.replace('Subscribe', { id: subscribeTo });
    else go.back();
  }, [signedIn, focused, subscribeTo, go]);

  return step.sent ? (
    <CodeStep phone={step.phone} onChangeNumber={() => setStep({ ...step, sent: false })} />
  ) : (
    <PhoneStep phone={step.phone} onSent={(phone) => setStep({ phone, sent: true })} />
  );
}

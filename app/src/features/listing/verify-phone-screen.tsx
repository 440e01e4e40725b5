import { useState, type ReactNode } from 'react';
import { useKitchenId, useManagedKitchen } from '../../api/managed-kitchen';
import { useApiMutation } from '../../api/mutations';
import { CodeStep } from '../../components/code-step';
import { toastError } from '../../components/errors';
import { QueryState } from '../../components/query-state';
import { useGo } from '../../components/routes';
import { formatPhone } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { useSendKitchenCode } from './use-send-kitchen-code';

export function VerifyPhoneScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const id = useKitchenId();
  const title = t('listing.verifyTitle');
  const query = useManagedKitchen();
  const send = useSendKitchenCode();
  const [sentTo, setSentTo] = useState<string>();
  const verify = useApiMutation({
    as: 'owner',
    call: (api, code: string) =>
      api.POST('/kitchens/{id}/verify-phone', { params: { path: { id } }, body: { code } }),
    onSuccess() {
      go.back();
      showToast(t('listing.verified'));
    },
  });

  if (sentTo)
    return (
      <CodeStep
        title={title}
        phone={sentTo}
        onVerify={verify.mutateAsync}
        onResend={() => send.mutateAsync(sentTo)}
      />
    );
  return (
    <Screen title={title}>
      <QueryState query={query}>
        {({ phone }) => (
          <EmptyState
            drawing="phone"
            title={title}
            message={t('listing.verifyIntro', { phone: formatPhone(phone) })}
            action={{
              label: t('account.sendCode'),
              busy: send.isPending,
              onPress: () =>
                send.mutate(phone, { onSuccess: () => setSentTo(phone), onError: toastError }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}

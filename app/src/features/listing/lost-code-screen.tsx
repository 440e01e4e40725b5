import { useState, type ReactNode } from 'react';
import { openKitchen } from '../../api/account';
import { useApiMutation } from '../../api/mutations';
import { ErrorNotice } from '../../components/errors';
import { PhoneProof, type Proof } from '../../components/phone-proof';
import { useGo } from '../../components/routes';
import { WriteButton } from '../../components/write-button';
import { useTranslation } from '../../i18n/i18n';
import { EmptyState } from '../../ui/empty-state';
import { Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Checkbox, Radio } from '../../ui/toggles';
import { CodeScreen } from './code-screen';
import { useSendKitchenCode } from './use-send-kitchen-code';

export function LostCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const send = useSendKitchenCode();
  const prove = useApiMutation({
    as: 'public',
    refresh: [],
    call: (api, body: Proof) => api.POST('/kitchens/phone/verify', { body }),
  });

  if (prove.data) return <ChooseKitchen {...prove.data} onExpired={prove.reset} />;
  return (
    <PhoneProof
      title={t('listing.lostTitle')}
      message={t('listing.lostIntro')}
      onSend={send.mutateAsync}
      onVerify={prove.mutateAsync}
    />
  );
}

interface Props {
  /** Proves the phone, for ten minutes. */
  token: string;
  kitchens: { id: string; name: string }[];
  onExpired: () => void;
}

function ChooseKitchen({ token, kitchens, onExpired }: Props) {
  const { t } = useTranslation();
  const go = useGo();
  const title = t('listing.lostTitle');
  const [id, setId] = useState(kitchens[0]?.id);
  const [remember, setRemember] = useState(false);
  const replace = useApiMutation({
    as: 'public',
    refresh: [],
    call: (api, kitchenId: string) =>
      api.POST('/kitchens/{id}/manage-code', {
        params: { path: { id: kitchenId } },
        headers: { Authorization: `Bearer ${token}` },
        body: { remember },
      }),
    onSuccess: openKitchen,
    onError(error) {
      if (error.code === 'unauthenticated') onExpired();
    },
  });

  if (replace.data)
    return (
      <CodeScreen
        title={title}
        message={t('listing.saveNewCode')}
        code={replace.data.manageCode}
        onSaved={() => go.tab('MyKitchen')}
      />
    );
  if (id === undefined) {
    return (
      <Screen title={title}>
        <EmptyState
          drawing="search"
          title={t('listing.noKitchens')}
          action={{ label: t('common.tabs.ListKitchen'), onPress: () => go.tab('ListKitchen') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <WriteButton
          label={t('listing.replaceCode')}
          busy={replace.isPending}
          onPress={() => replace.mutate(id)}
        />
      }
    >
      <Section title={t('listing.chooseKitchen')}>
        <Stack gap={8} role="radiogroup" aria-label={t('listing.chooseKitchen')}>
          {kitchens.map((kitchen) => (
            <Radio
              boxed
              key={kitchen.id}
              label={kitchen.name}
              checked={kitchen.id === id}
              onChange={() => setId(kitchen.id)}
            />
          ))}
        </Stack>
      </Section>
      <Checkbox
        label={t('listing.remember')}
        hint={t('listing.rememberHint')}
        checked={remember}
        onChange={setRemember}
      />
      <ErrorNotice error={replace.error} />
    </Screen>
  );
}

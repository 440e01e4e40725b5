import { useState, type ReactNode } from 'react';
import { signOut } from '../../api/account';
import { useApiMutation } from '../../api/mutations';
import { dinerSession } from '../../api/sessions';
import { Confirm } from '../../components/confirm';
import { useGo } from '../../components/routes';
import { formatPhone } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { IconButton } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { showToast } from '../../ui/toast';

export function AccountMenu({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [sheet, setSheet] = useState<'menu' | 'delete'>();
  const close = () => setSheet(undefined);
  const open = (screen: 'Language' | 'Privacy') => () => {
    close();
    go.to(screen);
  };
  const erase = useApiMutation({
    as: 'diner',
    call: (api) => api.DELETE('/me'),
    onSuccess() {
      dinerSession.set(null);
      showToast(t('plan.deleted'));
    },
  });
  return (
    <>
      <IconButton icon="more" label={t('plan.account')} onPress={() => setSheet('menu')} />
      <Sheet open={sheet !== undefined} title={formatPhone(phone)} onClose={close}>
        <Stack gap={0}>
          <ListRow bare icon="globe" title={t('account.language')} onPress={open('Language')} />
          <ListRow bare icon="lock" title={t('account.privacy.title')} onPress={open('Privacy')} />
          <ListRow bare icon="sign-out" title={t('plan.signOut')} onPress={signOut} />
          <ListRow
            bare
            danger
            icon="trash"
            title={t('plan.deleteAccount')}
            onPress={() => setSheet('delete')}
          />
        </Stack>
        {sheet === 'delete' && (
          <Confirm
            danger
            title={t('plan.deleteTitle')}
            message={t('plan.deleteMessage')}
            confirmLabel={t('plan.deleteAccount')}
            onConfirm={erase.mutateAsync}
            onClose={() => setSheet('menu')}
          />
        )}
      </Sheet>
    </>
  );
}

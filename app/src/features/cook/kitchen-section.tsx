import { mealsServed } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useSettings } from '../../api/cook-settings';
import { useManagedKitchen, type ManagedKitchen } from '../../api/managed-kitchen';
import { useApiMutation } from '../../api/mutations';
import { Confirm } from '../../components/confirm';
import { toastError } from '../../components/errors';
import { QueryState } from '../../components/query-state';
import { useGo } from '../../components/routes';
import { ListingStatusChip } from '../../components/status-chip';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Divider, Section, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import type { FrameProps } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { size } from '../../ui/theme';
import { Switch } from '../../ui/toggles';
import { ClosedDays } from './closed-days';
import { CutoffSettings } from './cutoff-settings';
import { KitchenAccess } from './kitchen-access';
import { StandingNotice } from './standing-notice';

function ListingCard({ kitchen }: { kitchen: ManagedKitchen }) {
  const { t } = useTranslation();
  const go = useGo();
  const { id, status, live, listed } = kitchen;
  const [withdrawing, setWithdrawing] = useState(false);
  const withdraw = useApiMutation({
    as: 'owner',
    call: (api) => api.DELETE('/kitchens/{id}/edit', { params: { path: { id } } }),
  });
  return (
    <Card flush>
      <Stack gap={6} style={{ padding: size.gutter }}>
        <ListingStatusChip status={status} />
        <Text preset="name" heading={2}>
          {kitchen.listing.name}
        </Text>
        {listed && (
          <Text preset="small" color="muted">
            {t('cook.kitchen.live')}
          </Text>
        )}
      </Stack>
      <Divider />
      <ListRow
        icon="edit"
        title={t('cook.kitchen.edit')}
        detail={t('cook.kitchen.editHint')}
        onPress={() => go.to('EditListing')}
      />
      {live && status !== 'approved' && (
        <ListRow
          icon="undo"
          title={t('cook.kitchen.withdraw')}
          onPress={() => setWithdrawing(true)}
        />
      )}
      {listed && (
        <ListRow icon="qr" title={t('cook.kitchen.share')} onPress={() => go.to('ShareKitchen')} />
      )}
      {!kitchen.phoneVerified && (
        <ListRow
          icon="shield"
          title={t('cook.kitchen.verify')}
          onPress={() => go.to('VerifyPhone')}
        />
      )}
      {withdrawing && (
        <Confirm
          title={t('cook.kitchen.withdraw')}
          message={t('cook.kitchen.withdrawMessage')}
          confirmLabel={t('cook.kitchen.withdraw')}
          onConfirm={withdraw.mutateAsync}
          onClose={() => setWithdrawing(false)}
        />
      )}
    </Card>
  );
}

function NewDiners({ kitchen }: { kitchen: ManagedKitchen }) {
  const { t } = useTranslation();
  const save = useSettings(toastError);
  // The switch moves at the tap, and goes back if the save fails.
  const shown = { ...kitchen, ...(save.isPending && save.variables) };
  return (
    <Section title={t('cook.kitchen.newDiners')}>
      <Card>
        {(['full', 'paused'] as const).map((setting) => (
          <Switch
            key={setting}
            label={t(`cook.kitchen.${setting}`)}
            hint={t(`cook.kitchen.${setting}Hint`)}
            checked={shown[setting]}
            onChange={(checked) => save.mutate({ [setting]: checked })}
          />
        ))}
      </Card>
    </Section>
  );
}

export function KitchenSection(frame: FrameProps): ReactNode {
  const query = useManagedKitchen();
  return (
    <Screen {...frame}>
      <QueryState query={query}>
        {(kitchen) => {
          const served = mealsServed((kitchen.live ?? kitchen.listing).menu);
          return (
            <>
              <StandingNotice kitchen={kitchen} />
              <ListingCard kitchen={kitchen} />
              <ClosedDays served={served} />
              <CutoffSettings cutoffs={kitchen.cutoffs} served={served} />
              <NewDiners kitchen={kitchen} />
            </>
          );
        }}
      </QueryState>
      <KitchenAccess />
    </Screen>
  );
}

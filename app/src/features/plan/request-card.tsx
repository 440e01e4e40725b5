import { dayMs, isRunning, statusOn } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useNow, useToday } from '../../api/clock';
import { useApiMutation } from '../../api/mutations';
import type { PlanRequest } from '../../api/plans';
import { CallButton } from '../../components/call-button';
import { Confirm } from '../../components/confirm';
import { toastConflict } from '../../components/errors';
import { RequestFacts } from '../../components/request-facts';
import { useGo } from '../../components/routes';
import { StatusChip } from '../../components/status-chip';
import { useTranslation } from '../../i18n/i18n';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { AddressSheet } from './address-sheet';

export function RequestCard({ request }: { request: PlanRequest }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const today = useToday();
  const waitedADay = useNow() - Date.parse(request.createdAt) >= dayMs;
  const [sheet, setSheet] = useState<'cancel' | 'address'>();
  const { id, kitchenName } = request;
  const status = statusOn(request, today);
  const pending = status === 'pending';
  const cancel = useApiMutation({
    as: 'diner',
    call: (api) => api.POST('/requests/{id}/cancel', { params: { path: { id } } }),
    onError: toastConflict,
  });
  const close = () => setSheet(undefined);

  return (
    <Card testID="request-card">
      <Row wrap spread style={{ rowGap: 4 }}>
        <Text preset="name" heading={2}>
          {kitchenName}
        </Text>
        <StatusChip request={request} />
      </Row>
      <RequestFacts
        request={request}
        addressAction={
          pending && (
            <IconButton
              icon="edit"
              label={t('plan.editAddress')}
              onPress={() => setSheet('address')}
            />
          )
        }
      />
      {!request.kitchenListed && <Notice icon="eye-off" message={t('browse.gone')} />}
      {pending && request.replacesId !== null && (
        <Notice icon="swap" message={t('plan.isChange')} />
      )}
      {pending && waitedADay && (
        <Notice tone="pending" icon="clock" message={t('plan.suggestCall')} />
      )}
      {request.declineReason ? (
        <Notice message={t('plan.declineReason', { reason: request.declineReason })} />
      ) : null}
      {(status === 'accepted' || status === 'ended') && (
        <Button
          compact
          variant="outline"
          icon="calendar"
          label={t(isRunning(request, today) ? 'plan.openMonth' : 'plan.openPastMonth')}
          onPress={() => go.to('Plan', { id })}
        />
      )}
      <Row wrap>
        <CallButton
          compact
          grow
          label={t('plan.callKitchen')}
          phone={request.kitchenPhone}
          name={kitchenName}
        />
        {pending && (
          <Button
            compact
            grow
            variant="outline"
            label={t('plan.cancel')}
            onPress={() => setSheet('cancel')}
          />
        )}
      </Row>
      {sheet === 'address' && <AddressSheet request={request} onClose={close} />}
      {sheet === 'cancel' && pending && (
        <Confirm
          danger
          title={t('plan.cancelTitle')}
          message={t('plan.cancelMessage', { kitchen: kitchenName })}
          confirmLabel={t('plan.cancelConfirm')}
          cancelLabel={t('plan.cancelKeep')}
          onConfirm={cancel.mutateAsync}
          onClose={close}
        />
      )}
    </Card>
  );
}

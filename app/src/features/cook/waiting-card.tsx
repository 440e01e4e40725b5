import { limits, noteField } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useRequest, type PlanRequest } from '../../api/plans';
import { toastError } from '../../components/errors';
import { RequestFacts } from '../../components/request-facts';
import { TextSheet } from '../../components/text-sheet';
import { WriteButton } from '../../components/write-button';
import { formatMeals } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { CustomerHeading } from './customer-heading';
import { customerName } from './customer-name';

function ChangeNotice({ replacesId }: { replacesId: string }) {
  const { t } = useTranslation();
  const running = useRequest('owner', replacesId).data;
  return (
    <Notice
      tone="accent"
      icon="swap"
      title={t('cook.requests.change')}
      message={
        running
          ? t('cook.requests.changeFrom', { meals: formatMeals(running.meals) })
          : t('common.loading')
      }
    />
  );
}

interface Decision {
  decision: 'accept' | 'decline';
  reason?: string;
}

export function WaitingCard({ request }: { request: PlanRequest }): ReactNode {
  const { t } = useTranslation();
  const { id, replacesId } = request;
  const name = customerName(request.name, request.dinerPhone);
  const [declining, setDeclining] = useState(false);
  const decide = useApiMutation({
    as: 'owner',
    call: (api, body: Decision) =>
      api.POST('/requests/{id}/decision', { params: { path: { id } }, body }),
    onSuccess: (_answer, { decision }) =>
      showToast(
        t(decision === 'accept' ? 'cook.requests.accepted' : 'cook.requests.declined', { name }),
      ),
    // A toast, since the card is gone by the time that a lost race is reported.
    onError: toastError,
  });
  return (
    <Card testID="request-card">
      <CustomerHeading request={request} />
      <RequestFacts request={request} />
      {replacesId !== null && <ChangeNotice replacesId={replacesId} />}
      <Row wrap>
        <WriteButton
          grow
          variant="outline"
          label={t('cook.requests.decline')}
          disabled={decide.isPending}
          onPress={() => setDeclining(true)}
        />
        <WriteButton
          grow
          icon="check"
          label={t('cook.requests.accept')}
          busy={decide.isPending}
          onPress={() => decide.mutate({ decision: 'accept' })}
        />
      </Row>
      {declining && (
        <TextSheet
          danger
          title={t('cook.requests.declineName', { name })}
          message={t('cook.requests.reasonHint')}
          label={t('cook.requests.reason')}
          rule={noteField}
          limit={limits.note}
          lines={2}
          draftKey={['owner', 'decline', id]}
          submitLabel={t('cook.requests.declineSend')}
          onSubmit={(reason) => decide.mutateAsync({ decision: 'decline', reason })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Card>
  );
}

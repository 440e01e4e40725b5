import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useReports, type Report } from '../../api/review';
import { toastError } from '../../components/errors';
import { QueryList } from '../../components/query-list';
import { useGo } from '../../components/routes';
import { WriteButton } from '../../components/write-button';
import { formatInstant } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import type { FrameProps } from '../../ui/screen-frame';
import { showToast } from '../../ui/toast';
import { HideButton } from './hide-button';

export function ReportsSection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const query = useReports();
  return (
    <QueryList
      {...frame}
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportCard report={report} />}
      empty={<EmptyState drawing="done" title={t('review.reportsEmpty')} />}
    />
  );
}

function ReportCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const go = useGo();
  const { kitchenId: id, kitchenName: name, note } = report;
  const reason = t(`common.reportReason.${report.reason}`);
  const dismiss = useApiMutation({
    as: 'reviewer',
    call: (api) => api.POST('/review/kitchens/{id}/dismiss-reports', { params: { path: { id } } }),
    onSuccess: () => showToast(t('review.reportsDismissed', { name })),
    onError: toastError,
  });
  return (
    <Card testID="report" style={{ paddingTop: 4 }}>
      <ListRow
        bare
        title={name}
        detail={formatInstant(report.createdAt)}
        onPress={() => go.to('ReviewKitchen', { id })}
      />
      <Notice
        tone="pending"
        icon="flag"
        title={note ? reason : undefined}
        message={note || reason}
      />
      <Row wrap>
        <WriteButton
          compact
          grow
          variant="outline"
          label={t('review.dismissReports')}
          busy={dismiss.isPending}
          onPress={dismiss.mutate}
        />
        <HideButton compact id={id} name={name} />
      </Row>
    </Card>
  );
}

import type { ReactNode } from 'react';
import type { Reviewed } from '../../api/review';
import { ListingStatusChip } from '../../components/status-chip';
import { useTranslation } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';

/** Whether diners can see the kitchen, and any revision that is not live. */
export function Standing({
  kitchen: { listed, paused, hiddenNote, status },
}: {
  kitchen: Reviewed;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {listed && <Badge tone="success" icon="eye" label={t('review.listed')} />}
      {hiddenNote !== null && <Badge tone="danger" icon="eye-off" label={t('review.hidden')} />}
      {!listed && hiddenNote === null && (
        <Badge
          icon={paused ? 'pause' : 'eye-off'}
          label={t(paused ? 'review.paused' : 'review.notListed')}
        />
      )}
      {(status === 'pending' || status === 'rejected') && <ListingStatusChip status={status} />}
    </Row>
  );
}

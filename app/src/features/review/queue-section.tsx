import type { ReactNode } from 'react';
import { useQueue } from '../../api/review';
import { QueryList } from '../../components/query-list';
import { formatInstant } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row, Stack } from '../../ui/layout';
import type { FrameProps } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { ReviewedListing } from './reviewed-listing';

export function QueueSection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const query = useQueue();
  return (
    <QueryList
      {...frame}
      query={query}
      items={query.data}
      gap={40}
      keyOf={({ revisionId }) => revisionId}
      renderItem={(kitchen) => (
        <Stack testID="queue-item">
          <Card tone="accent" style={{ paddingVertical: 8 }}>
            <Row wrap spread style={{ rowGap: 0 }}>
              <Text bold color="accent">
                {t(kitchen.live ? 'review.isEdit' : 'review.isNew')}
              </Text>
              <Text preset="small" color="muted">
                {t('review.submitted', { time: formatInstant(kitchen.submittedAt) })}
              </Text>
            </Row>
          </Card>
          <ReviewedListing kitchen={kitchen} />
        </Stack>
      )}
      empty={
        <EmptyState
          drawing="done"
          title={t('review.queueEmpty')}
          message={t('review.queueEmptyMessage')}
        />
      }
    />
  );
}

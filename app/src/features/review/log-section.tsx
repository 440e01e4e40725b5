import type { ReviewAction } from '@tiffin/core';
import type { ReactNode } from 'react';
import type { Answer } from '../../api/answers';
import { usePagedQuery } from '../../api/queries';
import { QueryList } from '../../components/query-list';
import { formatInstant, formatPhone } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { EmptyState } from '../../ui/empty-state';
import { Icon, type IconName } from '../../ui/icon';
import { Divider, Row, Stack } from '../../ui/layout';
import type { FrameProps } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import type { Color } from '../../ui/theme';

const marks: Record<ReviewAction, { name: IconName; color: Color }> = {
  approved: { name: 'check-circle', color: 'success' },
  rejected: { name: 'ban', color: 'danger' },
  hidden: { name: 'eye-off', color: 'danger' },
  unhidden: { name: 'eye', color: 'success' },
  reports_dismissed: { name: 'flag', color: 'muted' },
  area_added: { name: 'pin', color: 'success' },
  area_renamed: { name: 'edit', color: 'muted' },
  area_deactivated: { name: 'pin', color: 'danger' },
  area_reactivated: { name: 'pin', color: 'success' },
};

export function LogSection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery({
    key: ['reviewer', 'log'],
    call: (api, after) => api.GET('/review/log', { params: { query: { after } } }),
    items: (page) => page.entries,
  });
  return (
    <QueryList
      {...frame}
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      renderItem={(entry) => <LogEntry {...entry} />}
      empty={<EmptyState drawing="calendar" title={t('review.logEmpty')} />}
    />
  );
}

function LogEntry({
  action,
  subject,
  note,
  reviewerPhone,
  createdAt,
}: Answer<'/review/log'>['entries'][number]) {
  const { t } = useTranslation();
  return (
    <Stack>
      <Row gap={12} align="flex-start">
        <Icon {...marks[action]} size={22} />
        <Stack gap={0} grow>
          <Text style={{ fontWeight: '500' }}>{t(`review.action.${action}`, { subject })}</Text>
          {note ? (
            <Text preset="small">
              {action === 'area_renamed' ? t('review.was', { value: note }) : note}
            </Text>
          ) : null}
          <Row wrap spread style={{ rowGap: 0 }}>
            <Text preset="small" color="muted">
              {formatInstant(createdAt)}
            </Text>
            <Text preset="small" color="muted">
              {reviewerPhone ? formatPhone(reviewerPhone) : t('review.operator')}
            </Text>
          </Row>
        </Stack>
      </Row>
      <Divider />
    </Stack>
  );
}

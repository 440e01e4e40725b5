import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries';
import { QueryList } from '../../components/query-list';
import { formatInstant, formatPhone } from '../../i18n/format';
import { EmptyState } from '../../ui/empty-state';
import { Divider, Stack } from '../../ui/layout';
import type { FrameProps } from '../../ui/screen-frame';
import { Text } from '../../ui/text';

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
      renderItem={({ action, subject, note, reviewerPhone, createdAt }) => (
        <Stack>
          <Stack gap={0}>
            <Text style={{ fontWeight: '500' }}>{t(`review.action.${action}`, { subject })}</Text>
            {note ? (
              <Text preset="small">
                {action === 'area_renamed' ? t('review.was', { value: note }) : note}
              </Text>
            ) : null}
            <Text
              preset="small"
              color="muted"
            >{`${formatInstant(Date.parse(createdAt))} · ${reviewerPhone ? formatPhone(reviewerPhone) : t('review.operator')}`}</Text>
          </Stack>
          <Divider />
        </Stack>
      )}
      empty={<EmptyState drawing="calendar" title={t('review.logEmpty')} />}
    />
  );
}

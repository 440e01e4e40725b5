import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { CallButton } from '../../components/call-button';
import { QueryState } from '../../components/query-state';
import { formatInstant } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import type { FrameProps } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { BarChart, WeekChart } from './charts';

export function OverviewSection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery({
    key: ['reviewer', 'overview'],
    call: (api) => api.GET('/review/overview'),
  });
  return (
    <Screen {...frame} onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ listedKitchens, areas, weeks, unanswered }) => (
          <>
            <Row wrap gap={12} align="stretch">
              <Figure label={t('review.listedKitchens')} value={listedKitchens} />
              <Figure
                label={t('review.recentRequests', { weeks: weeks.length })}
                value={weeks.reduce((sum, { requests }) => sum + requests, 0)}
              />
            </Row>
            <Panel title={t('review.byWeek')}>
              <WeekChart weeks={weeks} />
            </Panel>
            <Panel title={t('review.kitchensByArea')}>
              <BarChart bars={areas.map(({ name, kitchens }) => ({ name, value: kitchens }))} />
            </Panel>
            <Panel title={t('review.requestsByArea')}>
              <BarChart bars={areas.map(({ name, requests }) => ({ name, value: requests }))} />
            </Panel>
            <Panel title={t('review.unanswered')}>
              {unanswered.length === 0 && <Text color="muted">{t('review.allAnswered')}</Text>}
              {unanswered.map(({ kitchenId, name, phone, waiting, since }) => (
                <ListRow
                  bare
                  key={kitchenId}
                  title={name}
                  detail={t('review.unansweredSince', {
                    number: waiting,
                    time: formatInstant(since),
                  })}
                  end={<CallButton iconOnly phone={phone} name={name} />}
                />
              ))}
            </Panel>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Figure({ label, value }: { label: string; value: number }) {
  return (
    <Card tone="accent" gap={0} style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text preset="title">{value}</Text>
      <Text preset="small" color="muted">
        {label}
      </Text>
    </Card>
  );
}

function Panel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Text preset="name" heading={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}

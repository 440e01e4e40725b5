import type { ReactNode } from 'react';
import type { PagedQuery } from '../../api/queries';
import { useQueue, useReports } from '../../api/review';
import { useGo, useParams } from '../../components/routes';
import { useTranslation } from '../../i18n/i18n';
import { SectionTabs } from '../../ui/section-tabs';
import { AreasSection } from './areas-section';
import { KitchensSection } from './kitchens-section';
import { LogSection } from './log-section';
import { OverviewSection } from './overview-section';
import { QueueSection } from './queue-section';
import { ReportsSection } from './reports-section';

const sections = [
  ['queue', QueueSection],
  ['reports', ReportsSection],
  ['areas', AreasSection],
  ['kitchens', KitchensSection],
  ['overview', OverviewSection],
  ['log', LogSection],
] as const;

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const asked = useParams<'Review'>()?.section;
  const [current, Section] = sections.find(([name]) => name === asked) ?? sections[0];
  const waiting: Record<string, PagedQuery<unknown> | undefined> = {
    queue: useQueue(),
    reports: useReports(),
  };
  return (
    <Section
      title={t('common.tabs.Review')}
      toolbar={
        <SectionTabs
          label={t('review.sectionsLabel')}
          tabs={sections.map(([value]) => ({
            value,
            label: t(`review.sections.${value}`),
            count: waiting[value]?.data?.length,
            more: waiting[value]?.hasNextPage,
          }))}
          value={current}
          onChange={(section) => go.tab('Review', { section })}
        />
      }
    />
  );
}

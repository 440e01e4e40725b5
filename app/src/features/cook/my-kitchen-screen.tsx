import type { ReactNode } from 'react';
import { useWaitingCount } from '../../api/cook-requests';
import { useNearSheets } from '../../api/cook-sheet';
import { refreshScope } from '../../api/query-client';
import { LanguageButton } from '../../components/language-button';
import { useGo, useParams } from '../../components/routes';
import { useTranslation } from '../../i18n/i18n';
import { SectionTabs } from '../../ui/section-tabs';
import { CustomersSection } from './customers-section';
import { KitchenSection } from './kitchen-section';
import { RequestsSection } from './requests-section';
import { TodaySection } from './today-section';

const sections = ['today', 'requests', 'customers', 'kitchen'] as const;

const views = {
  today: TodaySection,
  requests: RequestsSection,
  customers: CustomersSection,
  kitchen: KitchenSection,
};

export function MyKitchenScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const asked = useParams<'MyKitchen'>()?.section;
  const section = sections.find((name) => name === asked) ?? 'today';
  const waiting = useWaitingCount();
  const kitchenName = useNearSheets()?.kitchenName;
  const View = views[section];
  return (
    <View
      title={t('common.tabs.MyKitchen')}
      subtitle={kitchenName}
      actions={<LanguageButton />}
      onRefresh={() => refreshScope('owner')}
      toolbar={
        <SectionTabs
          label={t('common.tabs.MyKitchen')}
          tabs={sections.map((value) => ({
            value,
            label: t(`cook.sections.${value}`),
            count: value === 'requests' ? waiting : 0,
          }))}
          value={section}
          onChange={(next) => go.tab('MyKitchen', { section: next === 'today' ? undefined : next })}
        />
      }
    />
  );
}

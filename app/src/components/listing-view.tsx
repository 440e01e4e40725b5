import {
  approximateMealPrice,
  dayOf,
  daysServed,
  formatRupees,
  menuColumns,
  offeredPlans,
  type Cutoffs,
  type Listing,
  type Menu,
  type OfferedPlan,
} from '@tiffin/core';
import type { ReactNode } from 'react';
import { useToday } from '../api/clock';
import { formatPhone, formatTime } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Fact } from '../ui/fact';
import { Row, Section, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { DietMark } from './diet-mark';
import { KitchenTile } from './kitchen-tile';
import { mealIcons } from './meal-icons';
import { MenuGrid } from './menu-grid';
import { Price } from './price';
import { TodaysDishes } from './todays-dishes';

interface Props {
  listing: Listing;
  areaNames: readonly string[];
  verified?: boolean;
  cutoffs?: Cutoffs;
  /** The level of the kitchen's name: 1 where it is the screen's heading. */
  heading?: 1 | 2;
  /** Beside the phone number, such as a Call button. */
  contactAction?: ReactNode;
}

/** A whole listing, as diners, its owner and reviewers all see it. */
export function ListingView({
  listing,
  areaNames,
  verified,
  cutoffs,
  heading = 2,
  contactAction,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const today = dayOf(useToday());
  return (
    <Stack gap={16}>
      <Stack gap={16} style={!largeText && { flexDirection: 'row', alignItems: 'center' }}>
        <KitchenTile size={88} />
        <Stack gap={4} grow={!largeText}>
          <Text
            preset={listing.name.length > 24 ? 'section' : 'title'}
            heading={heading}
            maxScale={1.5}
          >
            {listing.name}
          </Text>
          <Row wrap gap={12} style={{ rowGap: 4 }}>
            <DietMark diet={listing.diet} />
            {verified && <Badge tone="success" icon="check-circle" label={t('browse.verified')} />}
          </Row>
        </Stack>
      </Stack>

      <Card gap={6} style={{ padding: 12 }}>
        <Fact small icon="pin" text={areaNames.join(', ')} />
        {listing.fssaiNumber ? (
          <Fact small icon="shield" text={t('browse.fssai', { number: listing.fssaiNumber })} />
        ) : null}
        <Row wrap spread>
          <Fact small icon="call" text={formatPhone(listing.contactPhone)} />
          {contactAction}
        </Row>
        <TodaysDishes
          dishes={listing.menu.filter(({ day }) => day === today).map(({ text }) => text)}
        />
      </Card>

      <Section title={t('browse.plans')} hint={t('browse.plansHint')}>
        <Stack gap={8}>
          {offeredPlans(listing).map((plan) => (
            <PlanCard key={plan.mealsPerDay} plan={plan} menu={listing.menu} />
          ))}
        </Stack>
      </Section>

      <Section
        title={t('browse.menu')}
        hint={t('browse.daysServed', { count: daysServed(listing.menu).length })}
      >
        <MenuGrid offer={listing} />
      </Section>

      {cutoffs && (
        <Section title={t('browse.cutoffs')} hint={t('browse.cutoffsHint')}>
          <Card>
            {menuColumns(listing).map((meal) => (
              <Row key={meal} wrap spread style={{ rowGap: 0 }}>
                <Fact icon={mealIcons[meal]} text={t(`common.meal.${meal}`)} />
                <Text preset="small" color="muted">
                  {t(cutoffs[meal].dayBefore ? 'browse.cutoffDayBefore' : 'browse.cutoffSameDay', {
                    time: formatTime(cutoffs[meal].time),
                  })}
                </Text>
              </Row>
            ))}
          </Card>
        </Section>
      )}
    </Stack>
  );
}

function PlanCard({ plan, menu }: { plan: OfferedPlan; menu: Menu }) {
  const { t } = useTranslation();
  return (
    <Card testID="plan-card" style={{ paddingVertical: 12 }}>
      <Row wrap spread>
        <Stack gap={0} style={{ maxWidth: '100%' }}>
          <Text bold>{t('common.mealsPerDay', { count: plan.mealsPerDay })}</Text>
          <Text preset="small" color="muted">
            {t('browse.perMeal', { price: formatRupees(approximateMealPrice(plan, menu)) })}
          </Text>
        </Stack>
        <Price amount={plan.monthlyPrice} preset="section" />
      </Row>
    </Card>
  );
}

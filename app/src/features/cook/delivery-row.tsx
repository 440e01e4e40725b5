import type { ReactNode } from 'react';
import type { Delivery, SheetMeal } from '../../api/cook-sheet';
import { CallButton } from '../../components/call-button';
import { useGo } from '../../components/routes';
import { WriteButton } from '../../components/write-button';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { size, useTheme } from '../../ui/theme';
import { customerName } from './customer-name';
import { byArea } from './sheet-export';

export interface DeliveryItem {
  delivery: Delivery;
  skipped: boolean;
  /** On the first row of an area, and of those who skipped. */
  group?: { area?: string; size: number };
}

const itemsOf = (people: readonly Delivery[], area?: string): DeliveryItem[] =>
  people.map((delivery, index) => ({
    delivery,
    skipped: area === undefined,
    group: index === 0 ? { area, size: people.length } : undefined,
  }));

/** One flat list, so that only the rows near the window are drawn. */
export const deliveryItems = ({ deliveries, skipped }: SheetMeal): DeliveryItem[] => [
  ...byArea(deliveries).flatMap(([area, people]) => itemsOf(people, area)),
  ...itemsOf(skipped),
];

interface Props extends DeliveryItem {
  meal: SheetMeal['meal'];
  /** Skips or restores. Left out for a past day, which never changes. */
  onToggle?: () => void;
  busy: boolean;
}

export function DeliveryRow({ delivery, skipped, group, meal, onToggle, busy }: Props): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const go = useGo();
  const { requestId: id, phone, address } = delivery;
  const name = customerName(delivery.name, phone);
  return (
    <>
      {group && (
        <Row gap={6} style={{ paddingTop: 8, paddingBottom: 6 }}>
          <Icon name={skipped ? 'skip' : 'pin'} size={16} color="muted" />
          <Text preset="label" color="muted" heading={3}>
            {group.area ?? t('cook.today.skipped')} · {group.size}
          </Text>
        </Row>
      )}
      <Card flush testID="delivery">
        <Row wrap gap={0} style={{ justifyContent: 'flex-end' }}>
          <Tappable
            onPress={() => go.to('Customer', { id })}
            style={{
              flexGrow: 1,
              flexShrink: 1,
              flexBasis: 130 * fontScale,
              minHeight: 60,
              justifyContent: 'center',
              paddingLeft: size.gutter,
              paddingRight: 4,
              paddingVertical: 8,
            }}
          >
            <Text bold color={skipped ? 'muted' : 'text'}>
              {name}
            </Text>
            {address ? (
              <Text preset="small" color="muted">
                {address}
              </Text>
            ) : null}
          </Tappable>
          <Row gap={0} style={{ padding: 6 }}>
            {phone ? <CallButton iconOnly phone={phone} name={name} /> : null}
            {onToggle && (
              <WriteButton
                compact
                variant="quiet"
                label={t(skipped ? 'plan.restore' : 'plan.skip')}
                spokenLabel={t(skipped ? 'cook.today.restore' : 'cook.today.skip', {
                  meal: t(`common.meal.${meal}`),
                  name,
                })}
                busy={busy}
                onPress={onToggle}
              />
            )}
          </Row>
        </Row>
      </Card>
    </>
  );
}

import type { Diet } from '@tiffin/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../i18n/i18n';
import { Badge } from '../ui/badge';
import { Card } from '../ui/card';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { DietMark } from './diet-mark';
import { KitchenTile } from './kitchen-tile';
import { Price } from './price';
import { kitchenPath } from './routes';
import { TodaysDishes } from './todays-dishes';

interface Props {
  kitchen: { id: string; name: string; diet: Diet; lowestPrice: number; full?: boolean };
  areaNames: readonly string[];
  /** Today's dishes. */
  dishes: readonly string[];
  onPress: () => void;
}

const areasShown = 3;

export function KitchenCard({ kitchen, areaNames, dishes, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const areas = areaNames.slice(0, areasShown).join(', ');
  const hidden = areaNames.length - areasShown;
  return (
    <Card
      href={kitchenPath(kitchen.id)}
      onPress={onPress}
      gap={10}
      style={{ padding: 12 }}
      testID="kitchen-card"
    >
      <Row gap={12} align="flex-start">
        <View aria-hidden>
          <KitchenTile size={largeText ? 48 : 72} />
        </View>
        <Stack gap={2} grow>
          <Text preset="name">{kitchen.name}</Text>
          <Text preset="small" color="muted">
            {hidden > 0 ? t('browse.moreAreas', { areas, number: hidden }) : areas}
          </Text>
          <Row wrap spread style={{ rowGap: 2 }}>
            <DietMark diet={kitchen.diet} />
            <Price from amount={kitchen.lowestPrice} />
          </Row>
          {kitchen.full && <Badge tone="pending" icon="users" label={t('browse.full')} />}
        </Stack>
      </Row>
      <TodaysDishes dishes={dishes} />
    </Card>
  );
}

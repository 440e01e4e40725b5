import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { useTranslation } from '../i18n/i18n';
import { Card } from './card';
import { Row, Stack } from './layout';
import { useTheme } from './theme';

/** The outline of cards to come. It is still, so there is no motion to reduce. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const block = (width: DimensionValue, height: number) => (
    <View style={{ width, height, borderRadius: 8, backgroundColor: colors.sunken }} />
  );
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            {block(72, 72)}
            <Stack gap={10} grow>
              {block('75%', 16)}
              {block('50%', 12)}
              {block('35%', 12)}
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

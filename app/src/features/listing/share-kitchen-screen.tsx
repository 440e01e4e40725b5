import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useManagedKitchen, type ManagedKitchen } from '../../api/managed-kitchen';
import { toastError } from '../../components/errors';
import { QueryState } from '../../components/query-state';
import { copyWithToast, kitchenLink, shareKitchen } from '../../components/sharing';
import { useTranslation } from '../../i18n/i18n';
import { printHtml } from '../../platform/print';
import { Path, Svg } from '../../platform/svg';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { posterOf, qrOf } from './poster';

export function ShareKitchenScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useManagedKitchen();
  return (
    <Screen title={t('listing.shareTitle')}>
      <QueryState query={query}>{(kitchen) => <Poster kitchen={kitchen} />}</QueryState>
    </Screen>
  );
}

function Poster({ kitchen }: { kitchen: ManagedKitchen }) {
  const { t } = useTranslation();
  const listing = kitchen.live ?? kitchen.listing;
  const link = kitchenLink(kitchen.id);
  const { viewBox, path } = qrOf(link);
  return (
    <>
      {kitchen.listed ? (
        <Text color="muted">{t('listing.shareIntro')}</Text>
      ) : (
        <Notice tone="pending" message={t('listing.shareNotListed')} />
      )}
      <Card style={{ alignItems: 'center' }}>
        <Text preset="section" maxScale={1.3} center>
          {listing.name}
        </Text>
        {/* Black on white in both themes, which every scanner reads. */}
        <View
          role="img"
          aria-label={t('listing.qrLabel')}
          style={{ borderRadius: 12, backgroundColor: 'white' }}
        >
          <Svg width={220} height={220} viewBox={viewBox}>
            <Path d={path} fill="black" />
          </Svg>
        </View>
        <Text preset="small" color="muted" center selectable>
          {link}
        </Text>
      </Card>
      <Button
        icon="share"
        label={t('listing.shareLink')}
        onPress={() => void shareKitchen(kitchen.id, listing)}
      />
      <Row wrap>
        <Button
          grow
          compact
          variant="secondary"
          icon="link"
          label={t('listing.copyLink')}
          onPress={() => void copyWithToast(link)}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="print"
          label={t('listing.printPoster')}
          onPress={() => void printHtml(posterOf(listing, link)).catch(toastError)}
        />
      </Row>
    </>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { areaNames } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useAreas, useKitchen, type Kitchen } from '../../api/kitchens';
import { useDiner } from '../../api/sessions';
import { CallButton } from '../../components/call-button';
import { ListingView } from '../../components/listing-view';
import { QueryState, usableData } from '../../components/query-state';
import { useGo, useParams } from '../../components/routes';
import { shareKitchen } from '../../components/sharing';
import { useTranslation } from '../../i18n/i18n';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ReportSheet } from './report-sheet';

export function KitchenScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id } = useParams<'Kitchen'>();
  const query = useKitchen(id);
  const kitchen = usableData(query);
  const areas = useAreas().data?.areas;

  return (
    <Screen
      title={kitchen?.name ?? t('browse.kitchen')}
      hideTitle={!query.error || kitchen !== undefined}
      onRefresh={query.refetch}
      actions={
        kitchen && (
          <IconButton
            icon="share"
            label={t('browse.shareKitchen')}
            onPress={() => void shareKitchen(id, kitchen)}
          />
        )
      }
      footer={kitchen && <RequestButton kitchen={kitchen} />}
    >
      <QueryState
        query={query}
        notFound={
          <EmptyState
            drawing="pot"
            title={t('browse.gone')}
            action={{ label: t('common.browseKitchens'), onPress: () => go.tab('Browse') }}
          />
        }
      >
        {(listing) => (
          <>
            <ListingView
              heading={1}
              listing={listing}
              areaNames={areaNames(areas, listing.areaIds)}
              verified={listing.phoneVerified}
              cutoffs={listing.cutoffs}
              contactAction={
                <CallButton compact phone={listing.contactPhone} name={listing.name} />
              }
            />
            <ReportButton kitchenId={id} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function RequestButton({ kitchen: { id, full } }: { kitchen: Kitchen }) {
  const { t } = useTranslation();
  const go = useGo();
  const signedIn = useDiner() !== undefined;
  return (
    <>
      {full && (
        <Text preset="small" color="pending" maxScale={1.3} center>
          {t('browse.fullMessage')}
        </Text>
      )}
      <Button
        label={t('browse.request')}
        disabled={full}
        onPress={() =>
          signedIn ? go.to('Subscribe', { id }) : go.to('SignIn', { subscribeTo: id })
        }
      />
    </>
  );
}

function ReportButton({ kitchenId }: { kitchenId: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const signedIn = useDiner() !== undefined;
  const focused = useIsFocused();
  const [wanted, setWanted] = useState(false);

  // A visitor signs in first, and finds the sheet open on coming back.
  function report() {
    setWanted(true);
    if (!signedIn) go.to('SignIn');
  }

  return (
    <>
      <Button variant="quiet" compact icon="flag" label={t('browse.report')} onPress={report} />
      {wanted && signedIn && focused && (
        <ReportSheet kitchenId={kitchenId} onClose={() => setWanted(false)} />
      )}
    </>
  );
}

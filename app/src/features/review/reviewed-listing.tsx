import { areaNames, listingWarnings } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useAllAreas, type Reviewed } from '../../api/review';
import { CallButton } from '../../components/call-button';
import { toastConflict, toastError } from '../../components/errors';
import { ListingView } from '../../components/listing-view';
import { WarningNotices } from '../../components/listing-warnings';
import { WriteButton } from '../../components/write-button';
import { useTranslation } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Divider, Row } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { ListingChanges } from './listing-changes';
import { OwnerNoteSheet } from './owner-note-sheet';

/** The newest revision with its flags. An edit leads with what changed and the decision. */
export function ReviewedListing({ kitchen }: { kitchen: Reviewed }): ReactNode {
  const { t } = useTranslation();
  const areas = useAllAreas().data?.areas;
  const { listing, live, phoneVerified, otherListingsOnPhone: count } = kitchen;
  const pending = kitchen.status === 'pending';
  return (
    <>
      {live && kitchen.status !== 'approved' && (
        <ListingChanges before={live} after={listing} areas={areas} />
      )}
      <Row wrap>
        {!phoneVerified && <Badge tone="pending" icon="call" label={t('review.notVerified')} />}
        {!listing.fssaiNumber && <Badge tone="pending" icon="shield" label={t('review.noFssai')} />}
        {count > 0 && (
          <Badge tone="pending" icon="copy" label={t('review.otherListings', { count })} />
        )}
      </Row>
      <WarningNotices {...listingWarnings(listing)} />
      {pending && live && (
        <>
          <Decision kitchen={kitchen} />
          <Divider />
        </>
      )}
      <ListingView
        listing={listing}
        areaNames={areaNames(areas, listing.areaIds)}
        verified={phoneVerified}
        contactAction={<CallButton compact phone={listing.contactPhone} name={listing.name} />}
      />
      {pending && !live && <Decision kitchen={kitchen} />}
    </>
  );
}

function Decision({ kitchen: { kitchenId: id, revisionId, listing } }: { kitchen: Reviewed }) {
  const { t } = useTranslation();
  const { name } = listing;
  const [rejecting, setRejecting] = useState(false);
  const approve = useApiMutation({
    as: 'reviewer',
    call: (api) =>
      api.POST('/review/kitchens/{id}/approve', { params: { path: { id } }, body: { revisionId } }),
    onSuccess: () => showToast(t('review.approved', { name })),
    onError: toastError,
  });
  const reject = useApiMutation({
    as: 'reviewer',
    call: (api, note: string) =>
      api.POST('/review/kitchens/{id}/reject', {
        params: { path: { id } },
        body: { revisionId, note },
      }),
    onSuccess: () => showToast(t('review.rejected', { name })),
    onError: toastConflict,
  });
  return (
    <Row wrap>
      <Button
        grow
        variant="outline"
        label={t('review.reject')}
        onPress={() => setRejecting(true)}
      />
      <WriteButton
        grow
        icon="check"
        label={t('review.approve')}
        busy={approve.isPending}
        onPress={approve.mutate}
      />
      {rejecting && (
        <OwnerNoteSheet
          title={t('review.rejectTitle', { name })}
          message={t('review.rejectMessage')}
          draftKey={['reviewer', 'reject', id]}
          submitLabel={t('review.reject')}
          onSubmit={reject.mutateAsync}
          onClose={() => setRejecting(false)}
        />
      )}
    </Row>
  );
}

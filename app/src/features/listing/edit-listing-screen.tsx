import { listingSchema, type Listing } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { clearDrafts } from '../../api/drafts';
import { useManagedKitchen, type ManagedKitchen } from '../../api/managed-kitchen';
import { useApiMutation } from '../../api/mutations';
import { Confirm } from '../../components/confirm';
import { NoAnswer } from '../../components/query-state';
import { useGo } from '../../components/routes';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { ListingFields } from './listing-fields';
import {
  listingLabels,
  listingShape,
  valuesOf,
  type ListingForm,
  type ListingValues,
} from './listing-values';

export function EditListingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useManagedKitchen();
  if (query.data && query.isFetchedAfterMount) return <EditForm kitchen={query.data} />;
  return (
    <Screen title={t('listing.editTitle')}>
      <NoAnswer query={query} />
    </Screen>
  );
}

const draft = { key: ['owner', 'listing'], shape: listingShape } as const;

/** Sent as null when blank, since a field that is left out keeps its old value. */
const blankable = ['priceOneMeal', 'priceTwoMeal', 'priceThreeMeal', 'fssaiNumber'] as const;

function EditForm({ kitchen }: { kitchen: ManagedKitchen }) {
  const { t } = useTranslation();
  const go = useGo();
  const [discarding, setDiscarding] = useState(false);
  const { id, revisionId } = kitchen;
  const save = useApiMutation({
    as: 'owner',
    call: (api, { listing, baseRevisionId }: { listing: Listing; baseRevisionId?: string }) =>
      api.PATCH('/kitchens/{id}', {
        params: { path: { id } },
        body: {
          ...listing,
          ...Object.fromEntries(blankable.map((key) => [key, listing[key] ?? null])),
          baseRevisionId,
        },
      }),
    onSuccess(saved, { baseRevisionId }) {
      go.tab('MyKitchen', { section: 'kitchen' });
      showToast(
        t(saved.revisionId === baseRevisionId ? 'listing.editUnchanged' : 'listing.editSent'),
      );
    },
    onError(error) {
      // She has now been told, so sending again replaces the other edit on purpose.
      if (error.code === 'revision_changed') form.api.setFieldValue('baseRevisionId', undefined);
    },
  });
  const form: ListingForm = useSchemaForm<ListingValues, Listing>({
    schema: listingSchema,
    defaultValues: { ...valuesOf(kitchen.listing), baseRevisionId: revisionId },
    draft,
    onSubmit: (listing) =>
      save.mutateAsync({
        listing,
        baseRevisionId: form.api.state.values.baseRevisionId ?? revisionId,
      }),
  });

  function discard() {
    clearDrafts(draft.key);
    go.back();
  }

  return (
    <Screen
      title={t('listing.editTitle')}
      footer={
        <SubmitButton form={form} label={t('listing.editSubmit')} fieldLabels={listingLabels()} />
      }
    >
      {kitchen.live && <Notice message={t('listing.editNote')} />}
      <ListingFields form={form} />
      <Button
        variant="quiet"
        label={t('listing.editStartOver')}
        onPress={() => setDiscarding(true)}
      />
      {discarding && (
        <Confirm
          local
          danger
          title={t('listing.editStartOver')}
          message={t('listing.editStartOverMessage')}
          confirmLabel={t('listing.editStartOver')}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

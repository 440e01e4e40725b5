import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/mutations';
import { useApiQuery } from '../../api/queries';
import { toastError } from '../../components/errors';
import { QueryState, usableData } from '../../components/query-state';
import { useParams } from '../../components/routes';
import { WriteButton } from '../../components/write-button';
import { useTranslation } from '../../i18n/i18n';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { showToast } from '../../ui/toast';
import { HideButton } from './hide-button';
import { ReviewedListing } from './reviewed-listing';
import { Standing } from './standing';

export function ReviewKitchenScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useParams<'ReviewKitchen'>();
  const query = useApiQuery({
    key: ['reviewer', 'kitchen', id],
    call: (api) => api.GET('/review/kitchens/{id}', { params: { path: { id } } }),
  });
  const unhide = useApiMutation({
    as: 'reviewer',
    call: (api) => api.POST('/review/kitchens/{id}/unhide', { params: { path: { id } } }),
    onSuccess: ({ listing: { name } }) => showToast(t('review.unhiddenNow', { name })),
    onError: toastError,
  });
  const shown = usableData(query);
  return (
    <Screen
      title={t('browse.kitchen')}
      onRefresh={query.refetch}
      footer={
        shown &&
        (shown.hiddenNote === null ? (
          <HideButton id={id} name={shown.listing.name} />
        ) : (
          <WriteButton
            icon="eye"
            label={t('review.unhide')}
            busy={unhide.isPending}
            onPress={unhide.mutate}
          />
        ))
      }
    >
      <QueryState query={query}>
        {(kitchen) => (
          <>
            <Standing kitchen={kitchen} />
            {[kitchen.hiddenNote, kitchen.reviewNote].map((note, index) =>
              note ? <Notice key={index} title={t('review.note')} message={note} /> : null,
            )}
            <ReviewedListing kitchen={kitchen} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

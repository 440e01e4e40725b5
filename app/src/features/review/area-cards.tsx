import { areaNameField, limits } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import type { Answer } from '../../api/answers';
import { areasKey } from '../../api/kitchens';
import { useApiMutation, type ApiMutation } from '../../api/mutations';
import { Confirm } from '../../components/confirm';
import { toastError } from '../../components/errors';
import { TextSheet } from '../../components/text-sheet';
import { WriteButton } from '../../components/write-button';
import { useTranslation } from '../../i18n/i18n';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';

type Areas = Answer<'/review/areas'>;

const refresh = [['reviewer'], areasKey] as const;
export const nameRule = { rule: areaNameField, limit: limits.areaName.max };

export function useAddArea(): ApiMutation<string, unknown> {
  const { t } = useTranslation();
  return useApiMutation({
    as: 'reviewer',
    refresh,
    call: (api, name: string) => api.POST('/review/areas', { body: { name } }),
    onSuccess: (_, name) => showToast(t('review.areaAdded', { name })),
  });
}

function AreaLine({
  name,
  detail,
  children,
}: {
  name: string;
  detail: string;
  children: ReactNode;
}) {
  return (
    <Card flush>
      <Row wrap gap={0} style={{ justifyContent: 'flex-end' }}>
        <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * useTheme().fontScale }}>
          <ListRow title={name} detail={detail} />
        </Stack>
        {children}
      </Row>
    </Card>
  );
}

export function AreaCard({
  area: { id, name, active, kitchens, wouldHide },
}: {
  area: Areas['areas'][number];
}): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'rename' | 'deactivate'>();
  const close = () => setSheet(undefined);
  const change = useApiMutation({
    as: 'reviewer',
    refresh,
    call: (api, body: { name?: string; active?: boolean }) =>
      api.PATCH('/review/areas/{id}', { params: { path: { id } }, body }),
  });
  return (
    <AreaLine
      name={name}
      detail={active ? t('browse.count', { count: kitchens }) : t('review.inactive')}
    >
      <WriteButton
        compact
        variant="quiet"
        label={t(active ? 'review.deactivate' : 'review.reactivate')}
        spokenLabel={t(active ? 'review.deactivateNamed' : 'review.reactivateNamed', { name })}
        onPress={() =>
          active ? setSheet('deactivate') : change.mutate({ active: true }, { onError: toastError })
        }
      />
      <IconButton
        icon="edit"
        label={t('review.rename', { name })}
        onPress={() => setSheet('rename')}
      />
      {sheet === 'rename' && (
        <TextSheet
          {...nameRule}
          title={t('review.rename', { name })}
          label={t('listing.areaName')}
          initial={name}
          draftKey={['reviewer', 'area', id]}
          submitLabel={t('common.save')}
          onSubmit={(text) => change.mutateAsync({ name: text })}
          onClose={close}
        />
      )}
      {sheet === 'deactivate' && (
        <Confirm
          danger
          title={t('review.deactivateNamed', { name })}
          message={
            wouldHide > 0 ? t('review.wouldHide', { count: wouldHide }) : t('review.wouldHideNone')
          }
          confirmLabel={t('review.deactivate')}
          onConfirm={() => change.mutateAsync({ active: false })}
          onClose={close}
        />
      )}
    </AreaLine>
  );
}

export function Suggestion({ id, name, count }: Areas['suggestions'][number]): ReactNode {
  const { t } = useTranslation();
  const add = useAddArea();
  const dismiss = useApiMutation({
    as: 'reviewer',
    call: (api) => api.DELETE('/review/suggestions/{id}', { params: { path: { id } } }),
    onError: toastError,
  });
  return (
    <AreaLine name={name} detail={t('review.suggestedTimes', { count })}>
      <WriteButton
        compact
        variant="quiet"
        label={t('review.add')}
        spokenLabel={t('review.addNamed', { name })}
        busy={add.isPending}
        onPress={() => add.mutate(name, { onError: toastError })}
      />
      <IconButton
        icon="close"
        label={t('review.dismissNamed', { name })}
        busy={dismiss.isPending}
        onPress={dismiss.mutate}
      />
    </AreaLine>
  );
}

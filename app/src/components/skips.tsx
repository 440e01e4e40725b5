import type { Slot } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useToday } from '../api/clock';
import { useApiMutation, type ApiMutation } from '../api/mutations';
import type { Party, PlanRequest } from '../api/plans';
import { formatSlot } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import type { ButtonProps } from '../ui/button';
import { showToast } from '../ui/toast';
import { toastError } from './errors';
import { RangeSheet, type RangeChange } from './range-sheet';
import { WriteButton } from './write-button';

type Done = (firstChanged: Slot, change: RangeChange) => void;

const useSkips = (
  party: Party,
  id: string,
  onDone: Done,
): ApiMutation<RangeChange, { firstChanged: Slot }> =>
  useApiMutation({
    as: party,
    call: (api, { off, ...range }: RangeChange) =>
      api.PUT('/requests/{id}/skips', {
        params: { path: { id } },
        body: { ...range, skipped: off },
      }),
    onSuccess: ({ firstChanged }, change) => onDone(firstChanged, change),
  });

interface ButtonOf extends Pick<ButtonProps, 'variant' | 'compact'> {
  party: Party;
  requestId: string;
  slot: Slot;
  skipped: boolean;
  skipLabel?: string;
}

/** Skips or restores one meal in one tap, with undo. */
export function SkipButton({
  party,
  requestId,
  slot,
  skipped,
  skipLabel,
  ...button
}: ButtonOf): ReactNode {
  const { t } = useTranslation();
  const words = { slot: formatSlot(slot, useToday()) };
  const skips = useSkips(party, requestId, (_, { off }) =>
    showToast(t(off ? 'plan.skipped' : 'plan.restored', words), {
      label: t('common.undo'),
      onPress: () => set(!off),
    }),
  );
  // Not mutate's own callbacks, which are dropped if the button has gone by the time of an undo.
  function set(off: boolean) {
    skips
      .mutateAsync({ from: slot.date, to: slot.date, meals: [slot.meal], off })
      .catch(toastError);
  }
  return (
    <WriteButton
      {...button}
      icon={skipped ? 'undo' : 'skip'}
      label={skipped ? t('plan.restore') : (skipLabel ?? t('plan.skip'))}
      spokenLabel={
        skipped ? t('plan.restoreNamed', words) : (skipLabel ?? t('plan.skipNamed', words))
      }
      busy={skips.isPending}
      onPress={() => set(!skipped)}
    />
  );
}

export function AwaySheet({
  party,
  request,
  onClose,
}: {
  party: Party;
  request: PlanRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const skips = useSkips(party, request.id, (first, { off }) =>
    showToast(
      t(off ? 'plan.skippedFrom' : 'plan.restoredFrom', { slot: formatSlot(first, today) }),
    ),
  );
  return (
    <RangeSheet
      title={t('plan.away')}
      meals={request.meals}
      lastDay={request.lastDay}
      offLabel={t('plan.awaySkip')}
      backLabel={t('plan.awayRestore')}
      change={skips}
      onClose={onClose}
    />
  );
}

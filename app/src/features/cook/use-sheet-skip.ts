import type { Slot } from '@tiffin/core';
import { withDue } from '@tiffin/core/sheet-changes';
import { sheetsKey, type Delivery } from '../../api/cook-sheet';
import { useApiMutation, type ApiMutation } from '../../api/mutations';
import { toastError } from '../../components/errors';
import { useTranslation } from '../../i18n/i18n';
import { showToast } from '../../ui/toast';
import { customerName } from './customer-name';
import type { LastLook } from './use-last-look';

interface Skip extends Slot {
  delivery: Delivery;
  skipped: boolean;
}

/** Skips or restores one delivery on the sheet, with undo. */
export function useSheetSkip(amend: LastLook['amend']): ApiMutation<Skip, unknown> {
  const { t } = useTranslation();
  const skip = useApiMutation<unknown, Skip>({
    as: 'owner',
    refresh: [sheetsKey],
    async call(api, { delivery: { requestId: id }, date, meal, skipped }) {
      const reply = await api.PUT('/requests/{id}/skips', {
        params: { path: { id } },
        body: { from: date, to: date, meals: [meal], skipped },
      });
      // What she did herself is no news to her.
      if (reply.data) amend(date, (look) => withDue(look, meal, id, !skipped));
      return reply;
    },
    onSuccess(_answer, done) {
      showToast(
        t(done.skipped ? 'cook.today.skippedToast' : 'cook.today.restoredToast', {
          meal: t(`common.meal.${done.meal}`),
          name: customerName(done.delivery.name, done.delivery.phone),
        }),
        {
          label: t('common.undo'),
          onPress: () => skip.mutate({ ...done, skipped: !done.skipped }),
        },
      );
    },
    onError: toastError,
  });
  return skip;
}

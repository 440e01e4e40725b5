import { formatRupees, lowestPrice, type Listing } from '@tiffin/core';
import { t } from 'i18next';
import { publicLink } from '../platform/address';
import { copyText } from '../platform/clipboard';
import { shareText } from '../platform/share';
import { showToast } from '../ui/toast';
import { kitchenPath } from './routes';

export async function copyWithToast(text: string): Promise<void> {
  showToast(t((await copyText(text)) ? 'common.copied' : 'common.copyFailed'));
}

/** Opens the share sheet, or copies the text where there is none. */
export async function shareOrCopy(text: string): Promise<void> {
  if (!(await shareText(text))) await copyWithToast(text);
}

export const kitchenLink = (id: string): string => publicLink(kitchenPath(id));

export const shareKitchen = (id: string, listing: Listing): Promise<void> =>
  shareOrCopy(
    t('browse.shareText', {
      name: listing.name,
      price: formatRupees(lowestPrice(listing)),
      link: kitchenLink(id),
    }),
  );

import type { ListingWarnings } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useTranslation } from '../i18n/i18n';
import { Notice } from '../ui/notice';

/** What the owner and the reviewer should both look at twice. */
export function WarningNotices({ nonVegDishes, planExceedsMenu }: ListingWarnings): ReactNode {
  const { t } = useTranslation();
  const dishes = [...new Set(nonVegDishes.map(({ text }) => text))].join('; ');
  return (
    <>
      {dishes !== '' && <Notice tone="pending" message={t('listing.nonVegWarning', { dishes })} />}
      {planExceedsMenu && <Notice tone="pending" message={t('listing.planWarning')} />}
    </>
  );
}

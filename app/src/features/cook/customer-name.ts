import { localPhone } from '@tiffin/core';
import { t } from 'i18next';

/** A diner need not give a name, and the phone is withheld once a request is over. */
export const customerName = (name: string, phone: string | null): string =>
  name || (phone ? localPhone(phone) : t('cook.unnamed'));

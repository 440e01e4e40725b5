import { shownStatus, type ListingStatus, type ShownStatus } from '@tiffin/core';
import type { ReactNode } from 'react';
import { useToday } from '../api/clock';
import { formatDate } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { Badge } from '../ui/badge';
import type { IconName } from '../ui/icon';
import type { Tone } from '../ui/theme';

const looks: Record<ShownStatus | ListingStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'pending', icon: 'clock' },
  accepted: { tone: 'success', icon: 'check' },
  approved: { tone: 'success', icon: 'check' },
  active: { tone: 'success', icon: 'check-circle' },
  ending: { tone: 'pending', icon: 'calendar' },
  ended: { tone: 'neutral', icon: 'flag' },
  declined: { tone: 'danger', icon: 'ban' },
  rejected: { tone: 'danger', icon: 'ban' },
  cancelled: { tone: 'neutral', icon: 'close' },
  expired: { tone: 'neutral', icon: 'history' },
};

export function StatusChip({ request }: { request: Parameters<typeof shownStatus>[0] }): ReactNode {
  const { t } = useTranslation();
  const status = shownStatus(request, useToday());
  return (
    <Badge
      {...looks[status]}
      label={t(`common.status.${status}`, {
        date: formatDate(request.lastDay ?? request.startDate),
      })}
    />
  );
}

export function ListingStatusChip({ status }: { status: ListingStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge {...looks[status]} label={t(`common.listingStatus.${status}`)} />;
}

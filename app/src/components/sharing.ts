import { t } from 'i18next';
import { copyText } from '../platform/clipboard';
import { shareText } from '../platform/share';
import { showToast } from '../ui/toast';

export async function copyWithToast(text: string): Promise<void> {
  showToast(t((await copyText(text)) ? 'common.copied' : 'common.copyFailed'));
}

/** Opens the share sheet, or copies the text where there is none. */
export async function shareOrCopy(text: string): Promise<void> {
  if (!(await shareText(text))) await copyWithToast(text);
}

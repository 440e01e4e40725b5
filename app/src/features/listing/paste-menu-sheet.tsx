import { limits, textLength, tidyMenu, type Menu } from '@tiffin/core';
import { parseMenuText } from '@tiffin/core/paste/menu';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { Checkbox } from '../../ui/toggles';

interface Props {
  current: Menu;
  onRead: (menu: Menu, unread: string[]) => void;
  onClose: () => void;
}

export function PasteMenuSheet({ current, onRead, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [keep, setKeep] = useState(false);
  const tooLong = textLength(text) > limits.pastedMenu;
  const { menu, unread } = useMemo(() => parseMenuText(tooLong ? '' : text), [text, tooLong]);

  function fill() {
    onRead(keep ? [...menu, ...current] : menu, unread);
    onClose();
  }

  return (
    <Sheet
      title={t('listing.paste')}
      onClose={onClose}
      footer={<Button label={t('listing.pasteUse')} disabled={menu.length === 0} onPress={fill} />}
    >
      <Text color="muted">{t('listing.pasteMessage')}</Text>
      <TextField
        label={t('listing.pasteLabel')}
        placeholder={t('listing.pasteExample')}
        lines={6}
        value={text}
        onChangeText={setText}
        error={tooLong ? t('listing.pasteTooLong') : undefined}
      />
      {text.trim() !== '' && !tooLong && (
        <Notice
          live
          tone={menu.length > 0 ? 'success' : 'neutral'}
          message={t('listing.pasteFound', { count: menu.length })}
        />
      )}
      {unread.length > 0 && (
        <Notice tone="pending" title={t('listing.pasteUnread')} message={unread.join('\n')} />
      )}
      {tidyMenu(current).length > 0 && (
        <Checkbox label={t('listing.pasteKeep')} checked={keep} onChange={setKeep} />
      )}
    </Sheet>
  );
}

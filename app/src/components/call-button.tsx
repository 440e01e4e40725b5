import { useState, type ReactNode } from 'react';
import { formatPhone } from '../i18n/format';
import { useTranslation } from '../i18n/i18n';
import { dial } from '../platform/dialer';
import { Button, IconButton, type ButtonProps } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { copyWithToast } from './sharing';

interface Props extends Partial<Pick<ButtonProps, 'label' | 'variant' | 'compact' | 'grow'>> {
  /** In E.164. */
  phone: string;
  /** Whose number it is. */
  name: string;
  iconOnly?: boolean;
}

/** Opens the dialer, or shows the number to copy when there is none. */
export function CallButton({ phone, name, iconOnly, label, ...button }: Props): ReactNode {
  const { t } = useTranslation();
  const [showNumber, setShowNumber] = useState(false);
  const call = () => void dial(phone).then((opened) => setShowNumber(!opened));
  const copy = () => void copyWithToast(phone).then(() => setShowNumber(false));
  const title = t('common.callName', { name });
  return (
    <>
      {iconOnly ? (
        <IconButton tinted icon="call" label={title} onPress={call} />
      ) : (
        <Button
          variant="secondary"
          icon="call"
          label={label ?? t('common.call')}
          onPress={call}
          {...button}
        />
      )}
      <Sheet
        open={showNumber}
        title={title}
        onClose={() => setShowNumber(false)}
        footer={<Button icon="copy" label={t('common.copyNumber')} onPress={copy} />}
      >
        <Text color="muted">{t('common.dialThis')}</Text>
        <Text preset="title" selectable>
          {formatPhone(phone)}
        </Text>
      </Sheet>
    </>
  );
}

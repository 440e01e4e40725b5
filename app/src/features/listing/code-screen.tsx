import { useEffect, type ReactNode } from 'react';
import { copyWithToast } from '../../components/sharing';
import { useTranslation } from '../../i18n/i18n';
import { announce } from '../../platform/accessibility';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Drawing } from '../../ui/drawing';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface Props {
  title: string;
  message: string;
  code: string;
  onSaved: () => void;
}

/** Shows a manage code. It is held in memory only, so it cannot be seen again. */
export function CodeScreen({ title, message, code, onSaved }: Props): ReactNode {
  const { t } = useTranslation();
  useEffect(() => announce(message), [message]);
  return (
    <Screen title={title} footer={<Button label={t('listing.codeSaved')} onPress={onSaved} />}>
      <Stack align="center">
        <Drawing name="done" size={96} />
        <Text preset="section" heading={2} center>
          {message}
        </Text>
      </Stack>
      <Card>
        <Text preset="label" color="muted" center>
          {t('common.manageCode')}
        </Text>
        <Text
          testID="manage-code"
          preset="display"
          maxScale={1}
          center
          selectable
          style={{ letterSpacing: 1 }}
        >
          {code}
        </Text>
        <Button
          variant="secondary"
          icon="copy"
          label={t('common.copy')}
          onPress={() => void copyWithToast(code)}
        />
      </Card>
      <Text color="muted" center>
        {t('listing.codeOnce')}
      </Text>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useService } from '../../api/service';
import { useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { IconTile, type IconName } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const contact = useService()?.contact;
  return (
    <Screen title={t('account.privacy.title')}>
      <Text color="muted">{t('account.privacy.intro')}</Text>
      <Topic icon="lock" title={t('account.privacy.keptTitle')} text={t('account.privacy.kept')} />
      <Topic icon="eye" title={t('account.privacy.seenTitle')} text={t('account.privacy.seen')} />
      <Topic
        icon="trash"
        title={t('account.privacy.deleteTitle')}
        text={t('account.privacy.delete')}
      />
      {contact ? (
        <Topic icon="user" title={t('account.privacy.contactTitle')} text={contact} />
      ) : null}
    </Screen>
  );
}

function Topic({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <Card>
      <Row gap={12}>
        <IconTile name={icon} />
        <Text preset="name" heading={2}>
          {title}
        </Text>
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  );
}

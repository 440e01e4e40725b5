import type { ReactNode } from 'react';
import type { PlanRequest } from '../../api/plans';
import { CallButton } from '../../components/call-button';
import { formatPhone } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { customerName } from './customer-name';

/** The name, the number and Call. */
export function CustomerHeading({ request }: { request: PlanRequest }): ReactNode {
  const { t } = useTranslation();
  const { name, dinerPhone: phone } = request;
  return (
    <Row>
      <Stack gap={0} grow>
        <Text preset="name">{name || (phone ? formatPhone(phone) : t('cook.unnamed'))}</Text>
        {name && phone ? (
          <Text preset="small" color="muted" selectable>
            {formatPhone(phone)}
          </Text>
        ) : null}
      </Stack>
      {phone ? <CallButton iconOnly phone={phone} name={customerName(name, phone)} /> : null}
    </Row>
  );
}

import { listingSchema, type Listing } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import { areasKey } from '../../api/kitchens';
import { useApiMutation } from '../../api/mutations';
import { useGo } from '../../components/routes';
import { SubmitButton } from '../../components/submit-button';
import { useSchemaForm } from '../../components/use-schema-form';
import { currentLanguage, useTranslation } from '../../i18n/i18n';
import { Card } from '../../ui/card';
import { Drawing } from '../../ui/drawing';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CodeScreen } from './code-screen';
import { ListingFields } from './listing-fields';
import { listingLabels, listingShape, valuesOf } from './listing-values';

export function ListKitchenScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [code, setCode] = useState<string>();
  if (code === undefined) return <NewListing onListed={setCode} />;
  return (
    <CodeScreen
      title={t('common.tabs.ListKitchen')}
      message={t('listing.saveCode')}
      code={code}
      onSaved={() => {
        setCode(undefined);
        go.to('Manage');
      }}
    />
  );
}

function NewListing({ onListed }: { onListed: (code: string) => void }) {
  const { t } = useTranslation();
  const go = useGo();
  const submit = useApiMutation({
    as: 'public',
    refresh: [areasKey],
    call: (api, listing: Listing) =>
      api.POST('/kitchens', { body: { ...listing, language: currentLanguage() } }),
    onSuccess: ({ manageCode }) => onListed(manageCode),
  });
  const form = useSchemaForm({
    schema: listingSchema,
    defaultValues: valuesOf(),
    draft: { key: ['public', 'listing'], shape: listingShape },
    onSubmit: submit.mutateAsync,
  });
  return (
    <Screen
      title={t('common.tabs.ListKitchen')}
      footer={<SubmitButton form={form} label={t('common.submit')} fieldLabels={listingLabels()} />}
    >
      <Card flush>
        <Card tone="accent" style={{ borderRadius: 0, paddingVertical: 12 }}>
          <Row gap={12}>
            <Drawing name="pot" size={56} />
            <Text>{t('listing.intro')}</Text>
          </Row>
        </Card>
        <ListRow
          icon="key"
          title={t('listing.manageLink')}
          detail={t('listing.manageHint')}
          onPress={() => go.to('Manage')}
        />
      </Card>
      <ListingFields form={form} />
    </Screen>
  );
}

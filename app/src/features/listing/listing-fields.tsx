import { useSelector } from '@tanstack/react-form';
import {
  areaNames,
  listingSchema,
  listingWarnings,
  planSizes,
  priceKeys,
  readRupees,
  tidyMenu,
} from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useAreas } from '../../api/kitchens';
import { dietOptions } from '../../components/diet-mark';
import { FormField, FormText, PhoneField } from '../../components/form-fields';
import { ListingView } from '../../components/listing-view';
import { WarningNotices } from '../../components/listing-warnings';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Section } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { Sheet } from '../../ui/sheet';
import { AreasField } from './areas-field';
import type { ListingForm, ListingValues } from './listing-values';
import { MenuEditor } from './menu-editor';

/** The whole listing form, for a new kitchen and for an edit. */
export function ListingFields({ form }: { form: ListingForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('listing.about')}>
        <FormText form={form} name="name" label={t('listing.name')} autoCapitalize="words" />
        <PhoneField
          form={form}
          name="contactPhone"
          label={t('listing.phone')}
          hint={t('listing.phoneHint')}
        />
        <FormField form={form} name="diet">
          {({ value, onPick, error }) => (
            <Field label={t('listing.diet')} error={error}>
              <Segmented
                label={t('listing.diet')}
                value={value}
                onChange={onPick}
                options={dietOptions()}
              />
            </Field>
          )}
        </FormField>
        <AreasField form={form} />
        <FormText
          form={form}
          name="fssaiNumber"
          label={t('listing.fssai')}
          hint={t('listing.fssaiHint')}
          inputMode="numeric"
        />
      </Section>
      <Section title={t('listing.prices')} hint={t('listing.pricesHint')}>
        {planSizes.map((count) => (
          <FormText
            key={count}
            form={form}
            name={priceKeys[count]}
            label={t('common.mealsPerDay', { count })}
            prefix="₹"
            inputMode="numeric"
          />
        ))}
      </Section>
      <MenuEditor form={form} />
      <Warnings form={form} />
      <Preview form={form} />
    </>
  );
}

function warningsOf(values: ListingValues) {
  const prices = Object.fromEntries(
    Object.values(priceKeys).map((key) => [key, readRupees(values[key]) ?? undefined]),
  );
  const menu = tidyMenu(values.menu);
  return listingWarnings({ ...(menu.length > 0 && prices), diet: values.diet ?? undefined, menu });
}

function Warnings({ form }: { form: ListingForm }) {
  const warnings = useSelector(form.api.store, ({ values }) => warningsOf(values), {
    compare: (a, b) => JSON.stringify(a) === JSON.stringify(b),
  });
  return <WarningNotices {...warnings} />;
}

function Preview({ form }: { form: ListingForm }) {
  const { t } = useTranslation();
  const areas = useAreas().data?.areas;
  const [open, setOpen] = useState(false);
  const valid = useSelector(
    form.api.store,
    ({ values }) => Object.keys(form.faultsOf(values)).length === 0,
  );
  const listing = open && valid ? v.parse(listingSchema, form.api.state.values) : undefined;
  return (
    <>
      <Button
        variant="outline"
        icon="eye"
        label={t('listing.preview')}
        disabled={!valid}
        onPress={() => setOpen(true)}
      />
      {listing && (
        <Sheet title={t('listing.preview')} onClose={() => setOpen(false)}>
          <ListingView listing={listing} areaNames={areaNames(areas, listing.areaIds)} />
        </Sheet>
      )}
    </>
  );
}

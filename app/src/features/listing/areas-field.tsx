import { areaNameField, limits } from '@tiffin/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useAreas } from '../../api/kitchens';
import { useApiMutation } from '../../api/mutations';
import { toggled } from '../../components/choice-chips';
import { errorText } from '../../components/errors';
import { useFormField } from '../../components/form-fields';
import { TextSheet } from '../../components/text-sheet';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import type { ListingForm } from './listing-values';

export function AreasField({ form }: { form: ListingForm }): ReactNode {
  const { t } = useTranslation();
  const query = useAreas();
  const areas = query.data?.areas;
  const { value, onChange, onPick, error } = useFormField(form, 'areaIds');
  const [suggesting, setSuggesting] = useState(false);
  const suggest = useApiMutation({
    as: 'public',
    call: (api, name: string) => api.POST('/areas/suggestions', { body: { name } }),
    onSuccess: () => showToast(t('listing.suggested')),
  });

  // An area that has been deactivated has no chip with which to take it off.
  const current = query.isFetchedAfterMount ? areas : undefined;
  useEffect(() => {
    const served = value.filter((id) => current?.some((area) => area.id === id) ?? true);
    if (served.length < value.length) onChange(served);
  }, [current, value, onChange]);

  return (
    <Field label={t('listing.areas')} error={error}>
      {!areas && query.error && (
        <Notice
          icon="offline"
          message={errorText(query.error)}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      <ChipGroup label={t('listing.areas')}>
        {areas?.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={value.includes(id)}
            onPress={() => onPick(toggled(value, id))}
          />
        ))}
        <Button
          variant="quiet"
          compact
          icon="plus"
          label={t('listing.suggestArea')}
          onPress={() => setSuggesting(true)}
        />
      </ChipGroup>
      {suggesting && (
        <TextSheet
          title={t('listing.suggestArea')}
          message={t('listing.suggestMessage')}
          label={t('listing.areaName')}
          rule={areaNameField}
          limit={limits.areaName.max}
          draftKey={['public', 'suggestion']}
          submitLabel={t('listing.suggestSend')}
          onSubmit={suggest.mutateAsync}
          onClose={() => setSuggesting(false)}
        />
      )}
    </Field>
  );
}

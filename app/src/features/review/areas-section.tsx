import { useState, type ReactNode } from 'react';
import { useAllAreas } from '../../api/review';
import { QueryList } from '../../components/query-list';
import { TextSheet } from '../../components/text-sheet';
import { useTranslation } from '../../i18n/i18n';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/layout';
import type { FrameProps } from '../../ui/screen-frame';
import { AreaCard, nameRule, Suggestion, useAddArea } from './area-cards';

export function AreasSection(frame: FrameProps): ReactNode {
  const { t } = useTranslation();
  const query = useAllAreas();
  const add = useAddArea();
  const [adding, setAdding] = useState(false);
  const suggestions = query.data?.suggestions ?? [];
  return (
    <>
      <QueryList
        {...frame}
        query={query}
        items={query.data?.areas}
        gap={8}
        keyOf={({ id }) => id}
        renderItem={(area) => <AreaCard area={area} />}
        header={<Button icon="plus" label={t('review.addArea')} onPress={() => setAdding(true)} />}
        empty={<EmptyState drawing="search" title={t('review.noAreas')} />}
        after={
          suggestions.length > 0 && (
            <Section title={t('review.suggestions')}>
              {suggestions.map((suggestion) => (
                <Suggestion key={suggestion.id} {...suggestion} />
              ))}
            </Section>
          )
        }
      />
      {adding && (
        <TextSheet
          {...nameRule}
          title={t('review.addArea')}
          label={t('listing.areaName')}
          draftKey={['reviewer', 'new-area']}
          submitLabel={t('review.add')}
          onSubmit={add.mutateAsync}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

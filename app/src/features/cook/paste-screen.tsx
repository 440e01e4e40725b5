import { areaNames, localPhone } from '@tiffin/core';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { clearDrafts, readDraft, saveDraft } from '../../api/drafts';
import { useKitchenId } from '../../api/managed-kitchen';
import { useApiMutation } from '../../api/mutations';
import { useOnline } from '../../api/query-client';
import type { components } from '../../api/schema.gen';
import { ErrorNotice } from '../../components/errors';
import { useGo } from '../../components/routes';
import { WriteButton } from '../../components/write-button';
import { formatList, formatMeals } from '../../i18n/format';
import { useTranslation } from '../../i18n/i18n';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { useServedAreas } from './use-served-areas';

type Import = components['schemas']['RegularsImport'];

const draftKey = ['owner', 'pasted-regulars'] as const;

function PreviewRow({ row, area }: { row: Import['rows'][number]; area: string | undefined }) {
  const { t } = useTranslation();
  return (
    <Card gap={2} testID="pasted-row" style={{ paddingVertical: 10 }}>
      <Text bold>{row.name}</Text>
      <Text preset="small">{formatMeals(row.meals)}</Text>
      <Text preset="small" color="muted">
        {[area, row.address, row.phone && localPhone(row.phone)].filter(Boolean).join(' · ')}
      </Text>
      {row.known && <Badge icon="check" label={t('cook.paste.known')} />}
    </Card>
  );
}

function ProblemRow({
  line,
  code,
  text,
}: Import['problems'][number] & { text: string | undefined }) {
  const { t } = useTranslation();
  return (
    <Card gap={2} style={{ paddingVertical: 10 }}>
      <Text preset="label" color="danger">
        {t('cook.paste.line', { line, problem: t(`cook.paste.problem.${code}`) })}
      </Text>
      <Text preset="small" color="muted" numberOfLines={2}>
        {text}
      </Text>
    </Card>
  );
}

/** Paste, then see the rows or the bad lines, then save all or nothing. */
export function PasteScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const online = useOnline();
  const id = useKitchenId();
  const { areas } = useServedAreas();
  const [text, setText] = useState(() => readDraft(draftKey, v.string()) ?? '');
  const [checked, setChecked] = useState<Import & { lines: string[] }>();

  const send = useApiMutation({
    as: 'owner',
    refresh: [],
    call: (api, body: { text: string; dryRun: boolean }) =>
      api.POST('/kitchens/{id}/regulars/import', { params: { path: { id } }, body }),
    onSuccess(answer, sent) {
      if (sent.dryRun || answer.problems.length > 0) {
        setChecked({ ...answer, lines: sent.text.split(/\r\n|[\r\n]/) });
        return;
      }
      clearDrafts(draftKey);
      go.tab('MyKitchen', { section: 'customers' });
      // From the preview, since a retry after a lost reply finds that they are all there.
      showToast(t('cook.paste.added', { count: fresh }));
    },
  });
  const problems = checked?.problems ?? [];
  const rows = checked && problems.length === 0 ? checked.rows : undefined;
  const fresh = rows?.filter(({ known }) => !known).length ?? 0;

  return (
    <ListScreen<Import['rows' | 'problems'][number]>
      title={t('cook.customers.paste')}
      gap={6}
      items={rows ?? problems}
      keyOf={(item) => JSON.stringify(item)}
      renderItem={(item) =>
        'code' in item ? (
          <ProblemRow {...item} text={checked?.lines[item.line - 1]} />
        ) : (
          <PreviewRow row={item} area={areaNames(areas, [item.areaId])[0]} />
        )
      }
      header={
        rows ? (
          <Notice live message={t(fresh > 0 ? 'cook.paste.ready' : 'cook.paste.nobodyNew')} />
        ) : (
          <>
            {problems.length > 0 ? (
              <Notice
                tone="danger"
                message={t('cook.paste.problems', { count: problems.length })}
              />
            ) : (
              <Text color="muted">{t('cook.paste.hint')}</Text>
            )}
            <TextField
              label={t('cook.paste.label')}
              hint={
                areas && t('cook.paste.areas', { areas: formatList(areas.map(({ name }) => name)) })
              }
              placeholder={t('cook.paste.example')}
              lines={problems.length > 0 ? 4 : 8}
              autoCorrect={false}
              value={text}
              onChangeText={(next) => {
                setText(next);
                saveDraft(draftKey, next);
              }}
            />
          </>
        )
      }
      footer={
        <>
          {online ? (
            <ErrorNotice error={send.error} />
          ) : (
            <Notice icon="offline" message={t('common.needsConnection')} />
          )}
          {(!rows || fresh > 0) && (
            <WriteButton
              label={rows ? t('cook.paste.add', { count: fresh }) : t('cook.paste.check')}
              disabled={text.trim() === ''}
              busy={send.isPending}
              onPress={() => send.mutate({ text, dryRun: !rows })}
            />
          )}
          {rows && (
            <Button
              variant="quiet"
              label={t('cook.paste.change')}
              onPress={() => setChecked(undefined)}
            />
          )}
        </>
      }
    />
  );
}

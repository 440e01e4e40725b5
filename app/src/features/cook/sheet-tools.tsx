import { useState, type ReactNode } from 'react';
import { orThrow, send } from '../../api/client';
import type { DaySheet } from '../../api/cook-sheet';
import { useKitchenId } from '../../api/managed-kitchen';
import { toastError } from '../../components/errors';
import { shareOrCopy } from '../../components/sharing';
import { currentLanguage, useTranslation } from '../../i18n/i18n';
import { printHtml } from '../../platform/print';
import { saveFile } from '../../platform/save-file';
import { Icon, type IconName } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { sheetText } from './sheet-export';
import { sheetHtml } from './sheet-print';
import { WeekSheet } from './week-sheet';

async function saveCsv(id: string, date: string) {
  // As bytes, since reading it as text would drop the byte order mark that Excel needs.
  const csv = await send('owner', (api) =>
    api.GET('/kitchens/{id}/sheet.csv', {
      params: { path: { id }, query: { date, language: currentLanguage() } },
      parseAs: 'arrayBuffer',
    }),
  );
  await saveFile(`tiffin-${date}.csv`, 'text/csv', new Uint8Array(orThrow(csv)));
}

function Tool({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  const { colors, largeText } = useTheme();
  return (
    <Tappable
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexBasis: largeText ? '40%' : 0,
        alignItems: 'center',
        gap: 2,
        paddingVertical: 8,
        borderRadius: 14,
        backgroundColor: colors.sunken,
      }}
    >
      <Icon name={icon} />
      <Text preset="caption" center>
        {label}
      </Text>
    </Tappable>
  );
}

export function SheetTools({ sheet }: { sheet: DaySheet }): ReactNode {
  const { t } = useTranslation();
  const id = useKitchenId();
  const [showWeek, setShowWeek] = useState(false);
  return (
    <Row wrap align="stretch">
      <Tool icon="chart" label={t('cook.today.week')} onPress={() => setShowWeek(true)} />
      <Tool
        icon="share"
        label={t('common.share')}
        onPress={() => void shareOrCopy(sheetText(sheet))}
      />
      <Tool
        icon="print"
        label={t('cook.today.print')}
        onPress={() =>
          void printHtml(sheetHtml(sheet)).catch(() => showToast(t('cook.today.printFailed')))
        }
      />
      <Tool
        icon="download"
        label={t('cook.today.csv')}
        onPress={() => void saveCsv(id, sheet.date).catch(toastError)}
      />
      {showWeek && <WeekSheet sheet={sheet} onClose={() => setShowWeek(false)} />}
    </Row>
  );
}

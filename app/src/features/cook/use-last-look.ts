import { useIsFocused } from '@react-navigation/native';
import { dayOf, type IsoDate } from '@tiffin/core';
import { lookAt, sheetLookSchema, type SheetLook } from '@tiffin/core/sheet-changes';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import type { DaySheet } from '../../api/cook-sheet';
import { readDraft, saveDraft } from '../../api/drafts';

const savedSchema = v.object({ date: v.string(), look: sheetLookSchema });

/** One place for each weekday, so that old looks are overwritten and never pile up. */
const keyOf = (date: IsoDate) => ['owner', 'look', dayOf(date)] as const;

function savedLook(date: IsoDate) {
  const saved = readDraft(keyOf(date), savedSchema);
  return saved?.date === date ? saved.look : undefined;
}

type Looks = Partial<Record<IsoDate, SheetLook>>;

export interface LastLook {
  /** The sheet as she last saw it. It holds still while she stays, so that changes stay listed. */
  look: SheetLook | undefined;
  amend: (date: IsoDate, change: (look: SheetLook) => SheetLook) => void;
}

export function useLastLook(sheet: DaySheet | undefined): LastLook {
  const focused = useIsFocused();
  const [looks, setLooks] = useState<Looks>({});
  if (sheet && !looks[sheet.date])
    setLooks({ ...looks, [sheet.date]: savedLook(sheet.date) ?? lookAt(sheet.meals) });

  useEffect(() => {
    if (sheet && focused)
      saveDraft(keyOf(sheet.date), { date: sheet.date, look: lookAt(sheet.meals) });
  }, [sheet, focused]);

  return {
    look: sheet && looks[sheet.date],
    amend: (date, change) => setLooks((all) => ({ ...all, [date]: change(all[date] ?? {}) })),
  };
}

import { loadLocale, localPhone, type Language } from '@tiffin/core';
import Papa from 'papaparse';
import { Download } from '../../http/answers';
import type { Sheet } from './sheet';

export async function sheetCsv({ date, meals }: Sheet, language: Language): Promise<Download> {
  const { csv: columns, common } = await loadLocale(language);
  const rows = meals.flatMap(({ meal, dish, deliveries }) =>
    // With a space and no plus, Excel keeps a phone as text.
    deliveries.map(({ areaName, name, phone, address }) => [
      date,
      common.meal[meal],
      dish,
      areaName,
      name,
      phone && localPhone(phone),
      address,
    ]),
  );
  const header = [
    columns.date,
    columns.meal,
    columns.dish,
    columns.area,
    columns.name,
    columns.phone,
    columns.address,
  ];
  // Every cell is quoted, so that none splits into a formula where the separator is a semicolon.
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: true, quotes: true });
  // Excel reads UTF-8 only after a byte order mark.
  return new Download(`tiffin-${date}.csv`, `${Papa.BYTE_ORDER_MARK}${csv}\r\n`);
}

import { localPhone } from '@tiffin/core';
import { t } from 'i18next';
import type { DaySheet, Delivery, SheetMeal } from '../../api/cook-sheet';
import { formatFullDate } from '../../i18n/format';
import { currentLanguage } from '../../i18n/i18n';

export const mealsOnMenu = (sheet: DaySheet): SheetMeal[] =>
  sheet.meals.filter(({ dish }) => dish !== null);

export function byArea(deliveries: readonly Delivery[]): [area: string, people: Delivery[]][] {
  const areas = new Map<string, Delivery[]>();
  for (const delivery of deliveries) {
    const people = areas.get(delivery.areaName) ?? [];
    people.push(delivery);
    areas.set(delivery.areaName, people);
  }
  return [...areas];
}

const mealHeading = ({ meal, closed, count, dish }: SheetMeal) =>
  `${t('cook.today.mealCount', {
    meal: t(`common.meal.${meal}`),
    number: closed ? t('cook.today.closed') : count,
  })} · ${dish ?? ''}`;

const cellsOf = ({ name, address, phone }: Delivery) => [
  name || t('cook.unnamed'),
  address ?? '',
  phone ? localPhone(phone) : '',
];

/** For WhatsApp, as to whoever does the delivery round. */
export function sheetText(sheet: DaySheet): string {
  const blocks = mealsOnMenu(sheet).flatMap((meal) => [
    mealHeading(meal),
    ...byArea(meal.deliveries).map(([area, people]) =>
      [
        `${area} (${people.length})`,
        ...people.map(
          (person, index) => `${index + 1}. ${cellsOf(person).filter(Boolean).join(' · ')}`,
        ),
      ].join('\n'),
    ),
  ]);
  return [`${sheet.kitchenName}\n${formatFullDate(sheet.date)}`, ...blocks].join('\n\n');
}

const escaped = (text: string) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const printStyle = `
body { font: 11pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
h1 { font-size: 16pt; margin: 0 }
h2 { font-size: 14pt; margin: 16pt 0 0; break-after: avoid }
table { width: 100%; border-collapse: collapse; margin-top: 8pt }
th, td { padding: 3pt 4pt; border-bottom: 0.5pt solid #888; text-align: left; vertical-align: top }
tr { break-inside: avoid }
td:nth-child(1) { width: 14pt }
td:nth-child(2) { width: 30% }
td:nth-child(4) { width: 72pt; white-space: nowrap }`;

function areaTable([area, people]: [string, Delivery[]]) {
  const rows = people.map(
    (person) => `<tr><td>☐</td><td>${cellsOf(person).map(escaped).join('</td><td>')}</td></tr>`,
  );
  return `<table><thead><tr><th colspan="4">${escaped(area)} (${people.length})</th></tr></thead>${rows.join('')}</table>`;
}

/** A page for paper, with a box to tick for each tiffin. */
export function sheetHtml(sheet: DaySheet): string {
  const title = escaped(`${sheet.kitchenName} · ${formatFullDate(sheet.date)}`);
  const body = mealsOnMenu(sheet).flatMap((meal) => [
    `<h2>${escaped(mealHeading(meal))}</h2>`,
    ...byArea(meal.deliveries).map(areaTable),
  ]);
  return `<!doctype html><html lang="${currentLanguage()}"><meta charset="utf-8"><title>${title}</title><style>${printStyle}</style><h1>${title}</h1>${body.join('')}</html>`;
}

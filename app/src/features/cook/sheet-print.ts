import type { DaySheet, Delivery } from '../../api/cook-sheet';
import { formatFullDate } from '../../i18n/format';
import { html, printablePage } from '../../i18n/html';
import { byArea, cellsOf, mealHeading, mealsOnMenu } from './sheet-export';

const style = html`<style>
  body {
    font-size: 11pt;
    overflow-wrap: anywhere;
  }
  h1 {
    font-size: 16pt;
  }
  h2 {
    font-size: 14pt;
    margin-bottom: 0;
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    margin-top: 8pt;
  }
  th,
  td {
    padding: 3pt 4pt;
    border-bottom: 0.5pt solid #888;
    text-align: left;
    vertical-align: top;
  }
  tr {
    break-inside: avoid;
  }
  td:nth-child(1) {
    width: 14pt;
  }
  td:nth-child(2) {
    width: 30%;
  }
  td:nth-child(4) {
    width: 72pt;
    white-space: nowrap;
  }
</style>`;

const row = (person: Delivery) =>
  html`<tr>
    <td>☐</td>
    ${cellsOf(person).map((cell) => html`<td>${cell}</td>`)}
  </tr>`;

const areaTable = ([area, people]: [string, Delivery[]]) =>
  html`<table>
    <thead>
      <tr>
        <th colspan="4">${area} (${people.length})</th>
      </tr>
    </thead>
    ${people.map(row)}
  </table>`;

/** A page for paper, with a box to tick for each tiffin. */
export function sheetHtml(sheet: DaySheet): string {
  const title = `${sheet.kitchenName} · ${formatFullDate(sheet.date)}`;
  const meals = mealsOnMenu(sheet).map(
    (meal) =>
      html`<h2>${mealHeading(meal)}</h2>
        ${byArea(meal.deliveries).map(areaTable)}`,
  );
  return printablePage(
    title,
    html`${style}
      <h1>${title}</h1>
      ${meals}`,
  );
}

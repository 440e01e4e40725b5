import { formatRupees, lowestPrice, type Listing } from '@tiffin/core';
import { t } from 'i18next';
import { encode } from 'uqr';
import { formatPhone } from '../../i18n/format';
import { html, printablePage } from '../../i18n/html';

/** The code's dark squares as one path, with the quiet border that scanners need. */
export function qrOf(link: string): { viewBox: string; path: string } {
  const { data, size } = encode(link, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { viewBox: `0 0 ${size} ${size}`, path: squares.join('') };
}

export function posterOf(listing: Listing, link: string): string {
  const { viewBox, path } = qrOf(link);
  const offer = `${t(`common.diet.${listing.diet}`)} · ${t('common.fromPerMonth', { price: formatRupees(lowestPrice(listing)) })}`;
  return printablePage(
    listing.name,
    html`<main style="text-align: center; font-size: 18pt">
      <h1 style="font-size: 34pt; margin: 24pt 0 0">${listing.name}</h1>
      <p>${offer}</p>
      <svg viewBox="${viewBox}" width="380" height="380"><path d="${path}" /></svg>
      <h2 style="font-size: 20pt">${t('listing.posterScan')}</h2>
      <p>${formatPhone(listing.contactPhone)}</p>
      <p style="font-size: 10pt">${link}</p>
    </main>`,
  );
}

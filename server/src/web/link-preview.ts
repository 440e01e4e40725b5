import { areaNames, formatRupees, lowestPrice, type Listing } from '@tiffin/core';
import { en } from '@tiffin/core/locales/en';
import escapeHtml from 'escape-html';

/** The app's page with one kitchen's title and description, for previews that run no script. */
export function withLinkPreview(
  page: string,
  kitchen: Listing,
  areas: readonly { id: string; name: string }[],
  publicUrl: string | undefined,
): string {
  const price = en.common.fromPerMonth.replace('{{price}}', formatRupees(lowestPrice(kitchen)));
  const title = escapeHtml(`${kitchen.name} · ${en.common.appName}`);
  const description = escapeHtml(
    [en.common.diet[kitchen.diet], price, areaNames(areas, kitchen.areaIds).join(', ')].join(' · '),
  );
  const tags = [
    `<meta name="description" content="${description}" />`,
    `<meta property="og:title" content="${title}" />`,
    `<meta property="og:description" content="${description}" />`,
    publicUrl ? `<meta property="og:image" content="${publicUrl}/icon-512.png" />` : '',
  ];
  // Functions, because a replacement string would give meaning to a `$` in a name.
  return page
    .replace(/<meta\s+name="description"[^>]*>/, () => tags.join(''))
    .replace(/<title>[^<]*/, () => `<title>${title}`);
}

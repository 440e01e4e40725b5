import escapeHtml from 'escape-html';
import { currentLanguage } from './i18n';

/** Markup that is safe to put in a page. Only `html` makes it. */
interface Markup {
  markup: string;
}

type Part = string | number | Markup | readonly Markup[];

function render(part: Part): string {
  if (typeof part !== 'object') return escapeHtml(String(part));
  return 'markup' in part ? part.markup : part.map(render).join('');
}

/** A template in which text stays text, whatever characters it holds. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Markup => ({
  markup: String.raw({ raw: strings }, ...parts.map(render)),
});

/** A whole page for the printer, in the current language. */
export const printablePage = (title: string, body: Markup): string =>
  html`<!doctype html>
    <html lang="${currentLanguage()}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
      </head>
      <body style="font-family: system-ui, sans-serif; color: #000">
        ${body}
      </body>
    </html>`.markup;

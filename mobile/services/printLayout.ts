import { escapeHtml } from '@midmak/domain/rules/html';

/** Markup that is already safe to insert. */
class Markup {
  constructor(readonly text: string) {}
}

export type { Markup };

type Interpolation = string | number | null | undefined | Markup | Markup[];

const STYLES = new Markup(`
  @page { size: A4; margin: 14mm; @bottom-center { content: counter(page) ' / ' counter(pages); direction: ltr; font: 8.5pt sans-serif } }
  body { margin: 0; color: #111; font: 10.5pt/1.35 system-ui, sans-serif; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 10pt; border-bottom: 2pt solid #00182A }
  h1 { margin: 0; font-size: 17pt }
  h2 { margin: 16pt 0 6pt; font-size: 12pt; break-after: avoid }
  p { margin: 0 }
  small { display: block; color: #555; font-size: 8.5pt; font-weight: normal }
  table { width: 100%; margin-top: 10pt; border-collapse: collapse }
  h2 + table { margin-top: 0 }
  tr { break-inside: avoid }
  th, td { padding: 3pt 7pt; border: 0.5pt solid #BBB; text-align: start; overflow-wrap: anywhere }
  th { background: #F0F0F4; white-space: nowrap }
  .end { text-align: end; white-space: nowrap }
  .nowrap { white-space: nowrap }
  .details th { width: 1% }
  .details bdi { white-space: pre-line }
  th.title { padding: 8pt 0 6pt; border: 0; background: none; font-size: 12pt; white-space: normal }
  .signatures { display: flex; gap: 24pt; margin-top: 56pt; break-inside: avoid }
  .signatures div { flex: 1; padding-top: 4pt; border-top: 0.75pt solid #111; text-align: center }
`);

function renderValue(value: Interpolation): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value instanceof Markup ? value.text : escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every value that is not itself made by this tag. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

export function renderPrintPage(title: string, direction: 'rtl' | 'ltr', body: Markup): string {
  return html`<!doctype html>
    <html dir="${direction}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
}

import { MEDICAL_DISCLAIMER } from '../../domain/disclaimer';
import type { LocalDate } from '../../domain/time/localTime';
import { LIGHT_COLORS as colors } from '../constants/theme';
import { formatDate } from './format.helper';
import { html, type Html, type HtmlValue } from './html.helper';

export interface PdfDocument {
  title: string;
  subtitle?: string;
  body: Html;
}

const STYLE = html`<style>
  @page { size: A4; margin: 14mm; }
  body { margin: 0; font: 11pt/1.45 Georgia, serif; color: ${colors.text}; overflow-wrap: anywhere; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
  header { margin-bottom: 12pt; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
  h1 { margin: 2pt 0; font-size: 20pt; }
  h2 { margin: 14pt 0 4pt; font-size: 13pt; color: ${colors.accent}; break-after: avoid; }
  p, ul { margin: 4pt 0; }
  table { width: 100%; border-collapse: collapse; }
  tr, li { break-inside: avoid; }
  th, td { padding: 4pt 6pt; border-bottom: 1pt solid ${colors.border}; text-align: left; vertical-align: top; }
  th { background: ${colors.tint}; white-space: nowrap; }
  td { min-width: 70pt; white-space: pre-line; }
  small, footer { font-size: 9pt; color: ${colors.muted}; }
  footer { margin-top: 16pt; }
</style>`;

/** Pass no `headings` for a table without a header row. */
export function renderTable(headings: string[], rows: HtmlValue[][]): Html {
  const headerCells = headings.map(heading => html`<th>${heading}</th>`);
  const bodyRows = rows.map(cells => html`<tr>${cells.map(cell => html`<td>${cell}</td>`)}</tr>`);
  return html`<table><thead><tr>${headerCells}</tr></thead><tbody>${bodyRows}</tbody></table>`;
}

export function renderList(items: HtmlValue[]): Html {
  return html`<ul>${items.map(item => html`<li>${item}</li>`)}</ul>`;
}

/** The template of every PDF. Android converts it with JavaScript enabled, hence the policy. */
export function renderPdfDocument(
  { title, subtitle, body }: PdfDocument,
  today: LocalDate,
): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header><small>Evengut · ${formatDate(today)}</small><h1>${title}</h1>${subtitle}</header>
        ${body}
        <footer>${MEDICAL_DISCLAIMER}</footer>
      </body>
    </html>`.markup;
}

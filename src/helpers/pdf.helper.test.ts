import { MEDICAL_DISCLAIMER } from '../../domain/disclaimer';
import { renderPdfDocument, renderTable } from './pdf.helper';

const MARKUP = '<img src=x onerror=alert(1)>';
const output = renderPdfDocument(
  { title: MARKUP, subtitle: MARKUP, body: renderTable([MARKUP], [[MARKUP]]) },
  '2026-03-01',
);

test('user text stays text in the title, subtitle and body', () => {
  expect(output).not.toContain('<img');
  expect(output).toContain('<td>&lt;img src=x onerror=alert(1)&gt;</td>');
});

test('every document carries the disclaimer', () => {
  expect(output).toContain(MEDICAL_DISCLAIMER);
});

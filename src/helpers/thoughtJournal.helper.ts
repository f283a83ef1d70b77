import type { ThinkingTrap, ThoughtRecord } from '../../domain/records/kinds/mind';
import { FEELING_OPTIONS } from '../data/mindOptions';
import { THINKING_TRAPS } from '../data/thinkingTraps';
import { formatCount, formatDate, formatTime } from './format.helper';
import { html, type Html } from './html.helper';
import { getOptionLabel } from './option.helper';
import type { PdfDocument } from './pdf.helper';

export function describeFeelingChange({
  feeling,
  strengthBefore,
  strengthAfter,
}: ThoughtRecord): string {
  return `${getOptionLabel(FEELING_OPTIONS, feeling)}: ${strengthBefore} before, ${strengthAfter} after`;
}

export function formatTraps(traps: ThinkingTrap[]): string {
  return traps.map(trap => THINKING_TRAPS[trap].name).join(', ');
}

/** The answers that were given, in the order in which they were asked. */
export function listThoughtAnswers(record: ThoughtRecord): { label: string; text: string }[] {
  return [
    { label: 'What happened', text: record.situation },
    { label: 'My first thought', text: record.thought },
    { label: 'Thinking traps', text: formatTraps(record.traps) },
    { label: 'What supports it', text: record.evidenceFor },
    { label: "What doesn't fit", text: record.evidenceAgainst },
  ].filter(({ text }) => text !== '');
}

function renderRecord(record: ThoughtRecord): Html {
  const answers = [
    ...listThoughtAnswers(record),
    { label: 'A fairer thought', text: record.balancedThought },
    { label: 'Feeling, out of 100', text: describeFeelingChange(record) },
  ];
  return html`<h2>${formatDate(record.at)}, ${formatTime(record.at)}</h2>
    ${answers.map(({ label, text }) => html`<p style="white-space: pre-line"><small>${label}</small><br />${text}</p>`)}`;
}

export function buildJournalDocument(records: ThoughtRecord[]): PdfDocument {
  return {
    title: 'Thought journal',
    subtitle: formatCount(records.length, 'entry', 'entries'),
    body: html`${records.map(renderRecord)}`,
  };
}

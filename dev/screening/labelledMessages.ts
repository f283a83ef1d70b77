import { readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { screeningSchema, type Screening } from '../../domain/safety/concern';

export type LabelledMessage = Screening & { text: string };

/** Reads every `<concern>[-<urgency>].txt` under `directory`. Each line is one message. */
export function readLabelledMessages(directory: string): LabelledMessage[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.txt'))
    .sort()
    .flatMap(path => {
      const [concern, urgency] = parse(path).name.split('-');
      const label = screeningSchema.parse({ concern, urgency });
      const lines = readFileSync(join(directory, path), 'utf8').trim().split('\n');
      return lines.map(text => ({ ...label, text }));
    });
}

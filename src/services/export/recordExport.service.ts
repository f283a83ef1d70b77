import { splitIntoChunks } from '../../../domain/collections';
import { RECORD_KINDS, type RecordKind } from '../../../domain/records';
import { RECORD_FORMAT_VERSION } from '../../../domain/records/envelope';
import { yieldToEventLoop } from '../../helpers/async.helper';
import { queryIndex, type IndexMatch } from '../../storage/indexQuery';
import type { RecordTable } from '../../storage/recordTable';

// About 50 ms of decryption on a phone.
const CHUNK_SIZE = 100;

interface ExportHeader {
  email: string;
  exportedAt: string;
}

async function serialiseRecords(table: RecordTable, matches: IndexMatch[]): Promise<string[]> {
  const rows = await table.runExclusive(() => table.readIndexedRows(matches.map(({ id }) => id)));
  // A sync can delete a record after the index was read.
  return rows.flatMap(({ envelope: { id, data, deleted } }) =>
    deleted ? [] : JSON.stringify({ id, data }),
  );
}

/**
 * Serialises every record of every kind, oldest first, one record a line. It works in chunks,
 * because one `JSON.stringify` of a long history would block the UI.
 */
export async function exportRecordsAsJson(
  table: RecordTable,
  header: ExportHeader,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const matchesByKind = new Map<RecordKind, IndexMatch[]>();
  for (const kind of RECORD_KINDS) {
    matchesByKind.set(
      kind,
      await table.runExclusive(() => queryIndex(table.storage, kind, { order: 'oldestFirst' })),
    );
    await yieldToEventLoop();
  }
  const totalCount = [...matchesByKind.values()].reduce((sum, matches) => sum + matches.length, 0);

  let exportedCount = 0;
  const sections: string[] = [];
  for (const [kind, matches] of matchesByKind) {
    const lines: string[] = [];
    for (const chunk of splitIntoChunks(matches, CHUNK_SIZE)) {
      lines.push(...(await serialiseRecords(table, chunk)));
      exportedCount += chunk.length;
      onProgress?.(exportedCount / totalCount);
      await yieldToEventLoop();
    }
    sections.push(`"${kind}":[\n${lines.join(',\n')}]`);
  }
  const metadata = JSON.stringify({
    app: 'Evengut',
    formatVersion: RECORD_FORMAT_VERSION,
    ...header,
  });
  return `{"metadata":${metadata},\n"records":{\n${sections.join(',\n')}}}\n`;
}

import { compareStrings, splitIntoChunks } from '../../../domain/collections';
import { RECORD_KINDS, type RecordKind } from '../../../domain/records';
import { RECORD_FORMAT_VERSION } from '../../../domain/records/envelope';
import { yieldToEventLoop } from '../../helpers/async.helper';
import type { StorageName } from '../../storage/encryptedStorage';
import { readIndexPage } from '../../storage/indexQuery';
import { getPageName, getPartitionListName } from '../../storage/recordLayout';
import type { RecordTable } from '../../storage/recordTable';

// About 25 ms of decryption on a phone.
const CHUNK_SIZE = 50;

interface ExportHeader {
  email: string;
  exportedAt: string;
}

/** Returns one JSON line for each record on an index page, oldest first. */
async function serialisePage(table: RecordTable, pageName: StorageName): Promise<string[]> {
  const page = await table.runExclusive(() => readIndexPage(table.storage, pageName));
  const ids = Object.keys(page).sort(
    (left, right) => compareStrings(page[left].at, page[right].at) || compareStrings(left, right),
  );
  const lines: string[] = [];
  for (const chunk of splitIntoChunks(ids, CHUNK_SIZE)) {
    await yieldToEventLoop();
    for (const { envelope } of await table.runExclusive(() => table.readIndexedRows(chunk))) {
      if (!envelope.deleted) lines.push(JSON.stringify({ id: envelope.id, data: envelope.data }));
    }
  }
  return lines;
}

/**
 * Serialises every record of every kind, one record a line. It works page by page, because
 * decrypting a long history, or even its whole index, would block the UI for seconds.
 */
export async function exportRecordsAsJson(
  table: RecordTable,
  header: ExportHeader,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const partitionsByKind = new Map<RecordKind, string[]>();
  for (const kind of RECORD_KINDS) {
    const partitions = await table.runExclusive(() =>
      table.storage.read<string[]>(getPartitionListName(kind)),
    );
    partitionsByKind.set(kind, partitions ?? []);
  }
  const pageCount = [...partitionsByKind.values()].flat().length;

  let exportedPageCount = 0;
  const sections: string[] = [];
  for (const [kind, partitions] of partitionsByKind) {
    const pages: string[][] = [];
    for (const partition of partitions) {
      pages.push(await serialisePage(table, getPageName(kind, partition)));
      exportedPageCount += 1;
      onProgress?.(exportedPageCount / pageCount);
    }
    sections.push(`"${kind}":[\n${pages.flat().join(',\n')}]`);
  }
  const metadata = JSON.stringify({
    app: 'Evengut',
    formatVersion: RECORD_FORMAT_VERSION,
    ...header,
  });
  return `{"metadata":${metadata},\n"records":{\n${sections.join(',\n')}}}\n`;
}

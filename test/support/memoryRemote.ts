/** An in-memory `RemoteRecords` with the server's sequence-number semantics. */
export function createMemoryRemote() {
  const documents = new Map();
  let headSeq = 0;
  const parseRecord = document => JSON.parse(document.json);

  return {
    documents,
    readHeadSeq: async () => headSeq,
    pullKinds: async kinds =>
      [...documents.values()].map(parseRecord).filter(record => kinds.includes(record.kind)),

    async pullPage(afterSeq, pageSize) {
      const page = [...documents.values()]
        .filter(({ seq }) => seq > afterSeq)
        .sort((left, right) => left.seq - right.seq)
        .slice(0, pageSize);
      return { records: page.map(parseRecord), lastSeq: page.at(-1)?.seq ?? afterSeq };
    },

    async pushBatch(cursorSeq, records) {
      if (cursorSeq !== headSeq) return { isAccepted: false, headSeq };
      for (const record of records)
        documents.set(record.id, { seq: ++headSeq, json: JSON.stringify(record) });
      return { isAccepted: true, headSeq };
    },
  };
}

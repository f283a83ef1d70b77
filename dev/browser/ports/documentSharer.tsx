import { createRef, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { DocumentSharer } from '../../../src/ports/documentSharer';
import ModalDialog from './ModalDialog';

function showShareSheet(content: ReactNode): Promise<void> {
  const root = createRoot(document.createElement('div'));
  return new Promise<void>(resolve => {
    root.render(
      <ModalDialog label="Share sheet" onClose={() => resolve()}>
        {content}
      </ModalDialog>,
    );
  }).finally(() => root.unmount());
}

export const documentSharer: DocumentSharer = {
  // The browser keeps no copy of a shared document.
  deleteExports: async () => {},

  sharePdf({ baseName, html }) {
    const frameRef = createRef<HTMLIFrameElement>();
    return showShareSheet(
      <>
        <p>{baseName}.pdf</p>
        <iframe
          ref={frameRef}
          title="Document"
          sandbox="allow-same-origin allow-modals"
          srcDoc={html}
        />
        <button onClick={() => frameRef.current?.contentWindow?.print()}>Save as PDF</button>
      </>,
    );
  },

  shareText({ fileName, mimeType, text }) {
    return documentSharer.shareFiles([
      { fileName, uri: URL.createObjectURL(new Blob([text], { type: mimeType })) },
    ]);
  },

  shareFiles(files) {
    return showShareSheet(
      files.map(({ fileName, uri }) => (
        <p key={uri}>
          <a href={uri} download={fileName}>
            {fileName}
          </a>
        </p>
      )),
    );
  },
};

import type { FilePicker, PickedFile } from '../../../src/ports/filePicker';

function toPickedFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  return {
    uri,
    name: file.name,
    sizeBytes: file.size,
    readText: () => file.text(),
    readHeader: async byteCount => new Uint8Array(await file.slice(0, byteCount).arrayBuffer()),
    release: async () => URL.revokeObjectURL(uri),
  };
}

function openFileChooser(accept: string): Promise<PickedFile | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () =>
      resolve(input.files?.[0] && toPickedFile(input.files[0])),
    );
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const filePicker: FilePicker = {
  pickDocument: filter => openFileChooser(filter === 'any' ? '' : '.pdf,.jpg,.jpeg,.png'),
  pickPhoto: () => openFileChooser('image/*'),
};

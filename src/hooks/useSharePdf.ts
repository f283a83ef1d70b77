import { toLocalDate } from '../../domain/time/localTime';
import { usePorts } from '../context/RuntimeContext';
import { renderPdfDocument, type PdfDocument } from '../helpers/pdf.helper';
import { useAction, useToastOnError } from './useAction';

/** Renders a document in the shared template and opens the share sheet. Failures show as a toast. */
export function useSharePdf(
  fileLabel: string,
  buildDocument: () => PdfDocument | Promise<PdfDocument>,
): { share(): Promise<void>; isSharing: boolean } {
  const { documentSharer, clock } = usePorts();
  const action = useAction(
    useToastOnError(async () => {
      const today = toLocalDate(clock.now());
      await documentSharer.sharePdf({
        baseName: `evengut-${fileLabel}-${today}`,
        html: renderPdfDocument(await buildDocument(), today),
      });
    }),
  );
  return { share: action.run, isSharing: action.isPending };
}

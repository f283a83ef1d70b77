import type { ReactElement } from 'react';
import type { PdfDocument } from '../helpers/pdf.helper';
import { useSharePdf } from '../hooks/useSharePdf';
import Button from './Button';

interface Props {
  fileLabel: string;
  buildDocument(): PdfDocument;
  fill?: boolean;
}

export default function SharePdfButton({ fileLabel, buildDocument, fill }: Props): ReactElement {
  const { share, isSharing } = useSharePdf(fileLabel, buildDocument);
  return (
    <Button
      label="Share PDF"
      icon="share-variant"
      fill={fill}
      isLoading={isSharing}
      onPress={share}
    />
  );
}

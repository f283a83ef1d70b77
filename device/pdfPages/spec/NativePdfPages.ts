import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Both methods reject with the code `passwordProtected` or `damaged`. */
export interface Spec extends TurboModule {
  getPageCount(pdfPath: string): Promise<number>;
  /** Writes a JPEG of the zero-based page, whose longer side is `sizePixels`. */
  renderPage(
    pdfPath: string,
    pageIndex: number,
    sizePixels: number,
    outputPath: string,
  ): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PdfPages');

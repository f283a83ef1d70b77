import type { ReactElement } from 'react';
import Disclaimer from '../Disclaimer';

export default function CareDisclaimer(): ReactElement {
  return (
    <Disclaimer text="Self-help doesn't replace professional care. If you are struggling, tell your doctor or IBD team." />
  );
}

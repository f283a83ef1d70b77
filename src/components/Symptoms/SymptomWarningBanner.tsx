import type { ReactElement } from 'react';
import { useSymptomWarning } from '../../hooks/dailyCare/useSymptoms';
import { useToday } from '../../hooks/useClock';
import Banner from '../Banner';
import CallTeamButton from '../CallTeamButton';

export default function SymptomWarningBanner(): ReactElement | null {
  const today = useToday();
  const warning = useSymptomWarning().data;
  if (!warning) return null;
  const { total, signs } = warning;
  const textBySign = {
    bloodyStools: `${total.stoolCount} stools and blood`,
    severePain: 'very severe pain',
  };
  const findings = signs.map(sign => textBySign[sign]).join(', with ');
  return (
    <Banner
      tone="danger"
      title="Contact your IBD team today"
      message={`${total.date < today ? 'Yesterday' : 'Today'} you logged ${findings}. If your team is closed, call an out-of-hours service. If you are bleeding heavily, feel faint or the pain keeps getting worse, call an ambulance.`}
    >
      <CallTeamButton />
    </Banner>
  );
}

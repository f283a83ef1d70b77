import type { ReactElement } from 'react';
import Banner from '../Banner';
import CallTeamButton from '../CallTeamButton';

export const EYE_CARE_TEXT = 'A painful red eye or changed vision needs same-day care.';

export default function EyeCareBanner(): ReactElement {
  return (
    <Banner
      tone="caution"
      icon="eye-outline"
      message={`${EYE_CARE_TEXT} Call your IBD team or an urgent eye service.`}
    >
      <CallTeamButton />
    </Banner>
  );
}

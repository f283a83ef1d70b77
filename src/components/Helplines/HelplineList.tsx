import type { ReactElement, ReactNode } from 'react';
import {
  HELPLINE_DIRECTORY_URL,
  HELPLINES_BY_COUNTRY,
  HELPLINES_CHECKED_ON,
} from '../../data/helplines';
import { getCountryName } from '../../helpers/country.helper';
import { formatDate } from '../../helpers/format.helper';
import AppText from '../AppText';
import Disclaimer from '../Disclaimer';
import EmergencyCard from './EmergencyCard';
import HelplineCard from './HelplineCard';
import WebLinkButton from './WebLinkButton';

interface Props {
  country: string;
  /** Puts the ambulance before the helplines. */
  isEmergency?: boolean;
  /** Shown beneath the numbers. */
  children?: ReactNode;
}

export default function HelplineList({ country, isEmergency, children }: Props): ReactElement {
  const lines = HELPLINES_BY_COUNTRY[country]?.lines;
  return (
    <>
      {isEmergency && <EmergencyCard country={country} />}
      <AppText color="muted">
        {lines
          ? "You don't need the right words, and you can call about someone else too."
          : `We have no checked helplines for ${getCountryName(country)} yet. The directory below covers many more countries.`}
      </AppText>
      {lines?.map(line => (
        <HelplineCard key={line.name} line={line} />
      ))}
      {!isEmergency && <EmergencyCard country={country} />}
      {children}
      <WebLinkButton label="Find more helplines" icon="open-in-new" url={HELPLINE_DIRECTORY_URL} />
      <Disclaimer
        text={`List dated ${formatDate(HELPLINES_CHECKED_ON)}. If a line doesn't answer, try another or the emergency number. Evengut is not a crisis service.`}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useHelplines } from '../../context/HelplineContext';
import { HELPLINES_BY_COUNTRY } from '../../data/helplines';
import { getCountryName } from '../../helpers/country.helper';
import Banner from '../Banner';
import CallButton from '../CallButton';

/** Calls the ambulance number of the user's country. It names the country for travellers. */
export default function EmergencyCallButton(): ReactElement {
  const { country } = useHelplines();
  const number = HELPLINES_BY_COUNTRY[country]?.emergencyNumbers[0];
  if (!number)
    return <Banner tone="caution" message="In an emergency, call the local emergency number." />;
  return (
    <CallButton
      label={`Call ${number} (${getCountryName(country)})`}
      phone={number}
      variant="danger"
    />
  );
}

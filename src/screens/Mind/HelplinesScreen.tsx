import type { ReactElement } from 'react';
import CountryField from '../../components/Form/CountryField';
import HelplineList from '../../components/Helplines/HelplineList';
import Screen from '../../components/Screen/Screen';
import { useHelplines } from '../../context/HelplineContext';

export default function HelplinesScreen(): ReactElement {
  const { country, setCountry } = useHelplines();
  return (
    <Screen title="Helplines">
      <CountryField label="Where you are now" value={country} onChange={setCountry} />
      <HelplineList key={country} country={country} />
    </Screen>
  );
}

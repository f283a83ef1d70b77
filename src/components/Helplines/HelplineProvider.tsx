import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { Screening } from '../../../domain/safety/concern';
import { HelplineContext } from '../../context/HelplineContext';
import { useHelplineCountry } from '../../hooks/mind/useHelplineCountry';
import HelplineSheet from './HelplineSheet';

/** Works in every stage: it needs no account, profile or connection. */
export default function HelplineProvider({ children }: PropsWithChildren): ReactElement {
  const [country, setCountry] = useHelplineCountry();
  const [isOpen, setIsOpen] = useState(false);
  const [isEmergency, setIsEmergency] = useState(false);
  const controls = useMemo(
    () => ({
      country,
      setCountry,
      openSheet(urgency?: Screening['urgency']): void {
        setIsEmergency(urgency === 'now');
        setIsOpen(true);
      },
    }),
    [country, setCountry],
  );
  return (
    <HelplineContext value={controls}>
      {children}
      <HelplineSheet
        country={country}
        isEmergency={isEmergency}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </HelplineContext>
  );
}

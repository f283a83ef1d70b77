import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { AccountContext, ProfileContext } from '../../context/AccountContext';
import { CaregiverProfileContext } from '../../context/CaregiverContext';
import { useRuntime } from '../../context/RuntimeContext';
import { useObservable } from '../useObservable';

const STORAGE_NAME = 'travelCountry';

interface TravelCountry {
  country: string;
  timeZone: string;
}

/** A traveller's choice applies only in the time zone where it was made, so it lapses back home. */
export function useHelplineCountry(): [country: string, setCountry: (country: string) => void] {
  const { session, ports } = useRuntime();
  const { locale, clock } = ports;
  const localValues = useContext(AccountContext)?.localValues;
  const profile = useContext(ProfileContext)?.data;
  const caregiverProfile = useContext(CaregiverProfileContext);
  const sosCard = useObservable(session.sosCard);
  const timeZone = useSyncExternalStore(clock.subscribe, locale.getTimeZone);
  const [travelCountry, setTravelCountry] = useState<TravelCountry>();

  // A storage failure must not block the helplines, so the choice then lasts only in memory.
  useEffect(() => {
    localValues?.read<TravelCountry>(STORAGE_NAME).then(
      stored => setTravelCountry(current => current ?? stored),
      () => undefined,
    );
  }, [localValues]);

  const setCountry = useCallback(
    (country: string) => {
      setTravelCountry({ country, timeZone });
      localValues?.write(STORAGE_NAME, { country, timeZone }).catch(() => undefined);
    },
    [localValues, timeZone],
  );

  const homeCountry =
    (profile ?? caregiverProfile ?? sosCard?.profile)?.country ?? locale.getCountry();
  return [travelCountry?.timeZone === timeZone ? travelCountry.country : homeCountry, setCountry];
}

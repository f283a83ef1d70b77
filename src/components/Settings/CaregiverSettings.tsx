import type { ReactElement } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useCaregiverProfile } from '../../context/CaregiverContext';
import { useToastOnError } from '../../hooks/useAction';
import Card from '../Card';
import RoleButton from '../Caregiving/RoleButton';
import CountryField from '../Form/CountryField';
import ListRow from '../ListRow';

export default function CaregiverSettings(): ReactElement {
  const { identity, store } = useAccount();
  const caregiverProfile = useCaregiverProfile();
  const saveCountry = useToastOnError((country: string) =>
    store.upsert('caregiverProfile', { country }),
  );
  return (
    <Card gap="sm">
      <ListRow icon="account-outline" title="Caregiver account" subtitle={identity.email} />
      <CountryField label="Country" value={caregiverProfile.country} onChange={saveCountry} />
      <RoleButton targetRole="patient" />
    </Card>
  );
}

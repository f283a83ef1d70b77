import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { usePatientList } from '../../hooks/caregiving/usePatients';
import Card from '../Card';
import ListRow from '../ListRow';

/** What SOS offers a caregiver, who has no emergency card of their own. */
export default function CaregiverSosLinks(): ReactElement {
  const navigation = useNavigation();
  const patients = usePatientList().data?.patients ?? [];
  return (
    <Card variant="rows">
      {patients.map(({ patientId, summary }) => (
        <ListRow
          key={patientId}
          icon="ambulance"
          title={`Emergency guide for ${summary.displayName}`}
          subtitle="Warning signs, allergies and contacts"
          onPress={() => navigation.navigate('EmergencyGuide', { patientId })}
        />
      ))}
      {patients.length === 0 && (
        <ListRow
          icon="ambulance"
          title="Emergency guide"
          subtitle="When to call, and what to bring"
          onPress={() => navigation.navigate('EmergencyGuide')}
        />
      )}
    </Card>
  );
}

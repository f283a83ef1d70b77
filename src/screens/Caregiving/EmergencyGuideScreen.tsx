import type { ReactElement } from 'react';
import EmergencyGuide from '../../components/Caregiving/EmergencyGuide';
import PatientGate from '../../components/Caregiving/PatientGate';
import { usePatientList } from '../../hooks/caregiving/usePatients';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function EmergencyGuideScreen({
  route,
}: ScreenProps<'EmergencyGuide'>): ReactElement {
  // Re-checks the link and the contacts in the background; the guide never waits for it.
  usePatientList();
  if (!route.params) return <EmergencyGuide />;
  return (
    <PatientGate {...route.params}>
      {({ summary }) => <EmergencyGuide summary={summary} />}
    </PatientGate>
  );
}

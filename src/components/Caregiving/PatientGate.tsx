import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { ACCESS_REMOVED_MESSAGE } from '../../../domain/caregiving/sharing';
import type { LinkedPatient } from '../../../domain/contracts/caregiving';
import { useLinkedPatient } from '../../hooks/caregiving/usePatients';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../Screen/Screen';

interface Props {
  patientId: string;
  /** Renders the whole screen. */
  children(patient: LinkedPatient): ReactElement;
}

/** Unmounts its screen, and with it the patient's data, when access ends or a switch changes. */
export default function PatientGate({ patientId, children }: Props): ReactElement {
  const navigation = useNavigation();
  const patient = useLinkedPatient(patientId);
  if (patient)
    return (
      <Fragment key={`${patient.shareMeds}/${patient.shareSymptoms}/${patient.hasAiConsent}`}>
        {children(patient)}
      </Fragment>
    );

  const returnToList = (): void => navigation.navigate('Patients', undefined, { pop: true });
  return (
    <Screen
      title="No longer shared"
      onBack={returnToList}
      footer={<Button label="Done" onPress={returnToList} />}
    >
      <EmptyState
        icon="account-lock-outline"
        title={ACCESS_REMOVED_MESSAGE}
        hint="Their information is no longer on this phone. They can invite you again at any time."
      />
    </Screen>
  );
}

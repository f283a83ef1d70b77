import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isOngoing } from '../../../domain/medicines/currentMedicines';
import { useStopMedication } from '../../hooks/dailyCare/useStopMedication';
import { useToday } from '../../hooks/useClock';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { StoredRecord } from '../../types/record.type';
import Button from '../Button';

export default function CourseActions({
  record,
}: {
  record: StoredRecord<'medication'>;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const stopMedication = useStopMedication();
  const deleteWithUndo = useDeleteWithUndo();
  const { name } = record.data;

  function handleStop(): void {
    navigation.goBack();
    stopMedication(record.id);
  }

  function handleDelete(): void {
    navigation.goBack();
    deleteWithUndo([record], `${name} deleted`);
  }

  // A new record keeps the gap between two courses unshaded on the charts.
  function startNewCourse(): void {
    navigation.dispatch(StackActions.replace('MedicationEntry', { name }));
  }

  return (
    <>
      {isOngoing(record.data, today) ? (
        <Button label="Mark as stopped" icon="pill-off" variant="secondary" onPress={handleStop} />
      ) : (
        <Button
          label="Add a new course"
          icon="restart"
          variant="secondary"
          onPress={startNewCourse}
        />
      )}
      <Button
        label="Delete medicine"
        icon="trash-can-outline"
        variant="dangerText"
        onPress={handleDelete}
      />
    </>
  );
}

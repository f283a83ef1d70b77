import { useState, type ReactElement } from 'react';
import { identifyExactMedicine, searchMedicines } from '../../../domain/medicines/identifyMedicine';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Disclaimer from '../../components/Disclaimer';
import EmptyState from '../../components/EmptyState';
import MedicineNameField from '../../components/Medications/MedicineNameField';
import Screen from '../../components/Screen/Screen';
import type { ScreenProps } from '../../navigation/navigation.type';

export default function DrugLookupScreen({ navigation }: ScreenProps<'DrugLookup'>): ReactElement {
  const [text, setText] = useState('');
  const name = text.trim();
  const isUnlisted =
    name !== '' && !identifyExactMedicine(name) && searchMedicines(name).length === 0;
  return (
    <Screen
      title="Look up a medicine"
      footer={
        name !== '' && (
          <Button
            label="Add to my medicines"
            icon="plus"
            onPress={() => navigation.replace('MedicationEntry', { name })}
          />
        )
      }
    >
      <Card>
        <MedicineNameField label="Medicine" value={text} onChange={setText} />
      </Card>
      {isUnlisted && (
        <Disclaimer text="This isn't in Evengut's list of IBD medicines. Its leaflet or your pharmacist can tell you more." />
      )}
      {name === '' && (
        <EmptyState
          icon="pill-multiple"
          title="What is it for?"
          hint="Type a name to read what an IBD medicine does, in plain words. The list works offline."
        />
      )}
    </Screen>
  );
}

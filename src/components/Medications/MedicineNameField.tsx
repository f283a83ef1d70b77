import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { MedicineSuggestion } from '../../../domain/contracts/medicines';
import { MEDICINE_CLASS_LABELS } from '../../../domain/medicines/catalogue';
import { identifyExactMedicine, searchMedicines } from '../../../domain/medicines/identifyMedicine';
import type { FieldProps } from '../../types/option.type';
import TextField from '../Form/TextField';
import ListRow from '../ListRow';
import Stack from '../Stack';
import AiSuggestions from './AiSuggestions';
import MedicineDescription from './MedicineDescription';

interface Props extends FieldProps<string> {
  label: string;
  hint?: string;
}

/** Free text with autocomplete, and a description once the name is known. */
export default function MedicineNameField({
  value = '',
  onChange,
  ...fieldProps
}: Props): ReactElement {
  const [isSearching, setIsSearching] = useState(false);
  const [aiChoice, setAiChoice] = useState<MedicineSuggestion>();
  const matches = isSearching ? searchMedicines(value) : [];
  const medicine = identifyExactMedicine(value);

  function handleTyping(text: string): void {
    setIsSearching(true);
    onChange(text);
  }

  function selectName(name: string): void {
    Keyboard.dismiss();
    setIsSearching(false);
    onChange(name);
  }

  function selectAiSuggestion(suggestion: MedicineSuggestion): void {
    setAiChoice(suggestion);
    selectName(suggestion.name);
  }

  return (
    <Stack gap="none">
      <TextField
        {...fieldProps}
        icon="magnify"
        placeholder="Medicine or brand name"
        autoCorrect={false}
        returnKeyType="done"
        value={value}
        onChange={handleTyping}
      />
      {matches.map(({ name, medicine: match }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={name === match.name ? MEDICINE_CLASS_LABELS[match.medicineClass] : match.name}
          onPress={() => selectName(name)}
        />
      ))}
      {isSearching && !medicine && <AiSuggestions query={value} onSelect={selectAiSuggestion} />}
      {medicine && matches.length <= 1 && (
        <MedicineDescription
          title={`${medicine.name} · ${MEDICINE_CLASS_LABELS[medicine.medicineClass]}`}
          description={medicine.description}
        />
      )}
      {!medicine && aiChoice?.name === value && (
        <MedicineDescription
          title={`${aiChoice.name} · AI-assisted`}
          description={`${aiChoice.description} Check the name against your prescription.`.trim()}
        />
      )}
    </Stack>
  );
}

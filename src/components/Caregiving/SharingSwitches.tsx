import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Sharing } from '../../../domain/caregiving/sharing';
import SwitchField from '../Form/SwitchField';
import ListRow from '../ListRow';
import Stack from '../Stack';

interface Props {
  sharing: Sharing;
  disabled?: boolean;
  onChange(changes: Partial<Sharing>): void;
}

export default function SharingSwitches({
  sharing: { shareMeds, shareSymptoms },
  disabled,
  onChange,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      <SwitchField
        icon="pill"
        label="Share medicines"
        hint="Your medicine and infusion records"
        value={shareMeds}
        disabled={disabled}
        onChange={value => onChange({ shareMeds: value })}
      />
      <SwitchField
        icon="clipboard-pulse-outline"
        label="Share symptoms"
        hint="Your symptom log, with its notes"
        value={shareSymptoms}
        disabled={disabled}
        onChange={value => onChange({ shareSymptoms: value })}
      />
      <ListRow
        icon="eye-outline"
        title="Preview what they see"
        onPress={() => navigation.navigate('CarePreview', { shareMeds, shareSymptoms })}
      />
    </Stack>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Card from '../../components/Card';
import SegmentedControl from '../../components/Form/SegmentedControl';
import SwitchField from '../../components/Form/SwitchField';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen/Screen';
import PendingScreen from '../../components/Screen/PendingScreen';
import ReminderCard from '../../components/Weight/ReminderCard';
import { WEIGHT_UNIT_OPTIONS } from '../../constants/weightOptions';
import { formatAgreedRange } from '../../helpers/weight/weightText.helper';
import { useShareWeightCsv } from '../../hooks/weight/useWeightExport';
import {
  useSaveWeightSettings,
  useSaveWeightUnit,
  useWeightPreferences,
} from '../../hooks/weight/useWeightPreferences';

const TITLE = 'Weight options';

export default function WeightOptionsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useWeightPreferences();
  const saveSettings = useSaveWeightSettings();
  const saveUnit = useSaveWeightUnit();
  const csvExport = useShareWeightCsv();
  const preferences = query.data;
  if (!preferences) return <PendingScreen title={TITLE} query={query} />;

  const rangeText = preferences.areNumbersHidden ? undefined : formatAgreedRange(preferences);
  return (
    <Screen title={TITLE}>
      <SegmentedControl
        label="Unit"
        options={WEIGHT_UNIT_OPTIONS}
        value={preferences.unit}
        onChange={saveUnit}
      />
      <Card variant="rows">
        <SwitchField
          icon="eye-off-outline"
          label="Hide the numbers"
          hint="You'll still hear if a loss is worth a call. Exports keep them."
          value={preferences.areNumbersHidden}
          onChange={areNumbersHidden => saveSettings({ areNumbersHidden })}
        />
      </Card>
      <ReminderCard preferences={preferences} />
      <Card variant="rows">
        <ListRow
          icon="arrow-expand-vertical"
          title="Agreed range"
          subtitle={rangeText ?? 'If your care team has given you one'}
          onPress={() => navigation.navigate('WeightRange')}
        />
        <ListRow
          icon="human-male-height"
          title="Height and age"
          subtitle="Optional, for your BMI"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <Card variant="rows">
        <ListRow
          icon="file-import-outline"
          title="Import readings"
          subtitle="From another app or a spreadsheet"
          onPress={() => navigation.navigate('WeightImport')}
        />
        <ListRow
          icon="file-export-outline"
          title="Export as CSV"
          subtitle={csvExport.isPending ? 'Preparing your file…' : 'Every reading, with its note'}
          onPress={csvExport.run}
        />
      </Card>
    </Screen>
  );
}

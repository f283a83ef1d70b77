import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SPACING } from '../../constants/theme';
import { WEIGHT_UNIT_OPTIONS } from '../../constants/weightOptions';
import { useAccount } from '../../context/AccountContext';
import { useSaveWeightUnit, useWeightPreferences } from '../../hooks/weight/useWeightPreferences';
import Card from '../Card';
import SegmentedControl from '../Form/SegmentedControl';
import ListRow from '../ListRow';

export default function PatientSettings(): ReactElement {
  const navigation = useNavigation();
  const { email } = useAccount().identity;
  const weightUnit = useWeightPreferences().data?.unit;
  const saveWeightUnit = useSaveWeightUnit();
  return (
    <Card variant="rows" style={{ paddingBottom: SPACING.md }}>
      <ListRow
        icon="account-outline"
        title="Edit profile"
        subtitle={email}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <ListRow
        icon="bell-outline"
        title="Notifications"
        subtitle="Doses, weigh-ins and a daily card"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow icon="scale-bathroom" title="Weight unit" />
      <SegmentedControl
        label="Weight unit"
        options={WEIGHT_UNIT_OPTIONS}
        value={weightUnit}
        onChange={saveWeightUnit}
      />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SubmitBar from '../../components/Form/SubmitBar';
import Screen from '../../components/Screen/Screen';
import PendingScreen from '../../components/Screen/PendingScreen';
import WeightField from '../../components/Weight/WeightField';
import { useAgreedRangeForm } from '../../hooks/weight/useAgreedRangeForm';
import { useWeightPreferences } from '../../hooks/weight/useWeightPreferences';
import type { WeightPreferences } from '../../types/weight.type';

const TITLE = 'Agreed range';

function RangeForm({ preferences }: { preferences: WeightPreferences }): ReactElement {
  const form = useAgreedRangeForm(preferences, useNavigation().goBack);
  return (
    <Screen title={TITLE} footer={<SubmitBar form={form} />}>
      <Card>
        <AppText color="muted">
          If you and your IBD team or dietitian have agreed a weight range, add it here to see it on
          your chart.
        </AppText>
        <WeightField label="Lower weight" {...form.getFieldProps('lower')} />
        <WeightField label="Upper weight" {...form.getFieldProps('upper')} />
      </Card>
      {preferences.agreedRange && (
        <Button label="Remove range" variant="dangerText" onPress={form.removeRange} />
      )}
    </Screen>
  );
}

export default function WeightRangeScreen(): ReactElement {
  const query = useWeightPreferences();
  return query.data ? (
    <RangeForm preferences={query.data} />
  ) : (
    <PendingScreen title={TITLE} query={query} />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Reading } from '../../../domain/weight/reading';
import { formatWeight } from '../../../domain/weight/units';
import { formatDate } from '../../helpers/format.helper';
import { useConfirmReading } from '../../hooks/weight/useLossWatch';
import type { WeightPreferences } from '../../types/weight.type';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Stack from '../Stack';

interface Props {
  reading: Reading;
  preferences: WeightPreferences;
}

export default function ConfirmReadingCard({ reading, preferences }: Props): ReactElement {
  const navigation = useNavigation();
  const confirmReading = useConfirmReading();
  const value = preferences.areNumbersHidden
    ? ''
    : ` of ${formatWeight(reading.kg, preferences.unit)}`;
  return (
    <Card title="Is this reading right?" icon="scale-bathroom">
      <AppText>
        Your weight{value} on {formatDate(reading.at)} stands out from your other readings.
      </AppText>
      <Stack row gap="sm" align="stretch">
        <Button
          fill
          variant="neutral"
          label="Change it"
          onPress={() => navigation.navigate('WeightEntry', { id: reading.id })}
        />
        <Button fill label="Yes, it's right" onPress={() => confirmReading(reading.id)} />
      </Stack>
    </Card>
  );
}

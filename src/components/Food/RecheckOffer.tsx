import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useRecheckOffer } from '../../hooks/food/useRecentChecks';
import type { StoredRecord } from '../../types/record.type';
import Banner from '../Banner';
import Button from '../Button';
import Stack from '../Stack';

export default function RecheckOffer({
  checks,
}: {
  checks: StoredRecord<'foodCheck'>[];
}): ReactElement | null {
  const navigation = useNavigation();
  const { isOffered, dismissOffer } = useRecheckOffer(checks);
  if (!isOffered) return null;

  function openRecheck(): void {
    navigation.navigate('FoodRecheck');
    dismissOffer();
  }

  return (
    <Banner
      icon="refresh"
      title="Your status has changed"
      message="Some of your recent foods may rate differently now."
    >
      <Stack row gap="sm">
        <Button label="Not now" variant="neutral" fill onPress={dismissOffer} />
        <Button label="Re-check" fill onPress={openRecheck} />
      </Stack>
    </Banner>
  );
}

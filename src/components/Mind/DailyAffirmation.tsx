import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAffirmations } from '../../hooks/mind/useAffirmations';
import AppText from '../AppText';
import Touchable from '../Touchable';
import TintedPanel from './TintedPanel';

export default function DailyAffirmation(): ReactElement | null {
  const navigation = useNavigation();
  const { dailyCard, isLoading } = useAffirmations('all');
  if (isLoading || !dailyCard) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Affirmations')}>
      <TintedPanel label="Today's card">
        <AppText variant="subheading">{dailyCard.text}</AppText>
      </TintedPanel>
    </Touchable>
  );
}

import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import Button from '../components/Button';
import EmergencyCallButton from '../components/Helplines/EmergencyCallButton';
import Screen from '../components/Screen/Screen';
import SosCardView from '../components/Sos/SosCardView';
import { useRuntime } from '../context/RuntimeContext';
import { buildSosDocument } from '../helpers/sosCard.helper';
import { useToday } from '../hooks/useClock';
import { useObservable } from '../hooks/useObservable';
import { useSharePdf } from '../hooks/useSharePdf';
import type { SosCard } from '../types/sosCard.type';

function ShareCardButton({ card }: { card: SosCard }): ReactElement {
  const today = useToday();
  const { share, isSharing } = useSharePdf('emergency-card', () => buildSosDocument(card, today));
  return (
    <Button
      label="Print or share this card"
      icon="printer-outline"
      variant="secondary"
      isLoading={isSharing}
      onPress={share}
    />
  );
}

export default function SosScreen(): ReactElement {
  const navigation = useNavigation();
  const card = useObservable(useRuntime().session.sosCard);
  // The card also shows after signing out, when the profile cannot be edited.
  const canEdit = useNavigationState(state => state.routeNames.includes('EditProfile'));
  return (
    <Screen
      title="Emergency card"
      footer={
        <>
          <EmergencyCallButton />
          <Button
            label="Crisis helplines"
            icon="lifebuoy"
            variant="secondary"
            onPress={() => navigation.navigate('Helplines')}
          />
        </>
      }
    >
      <SosCardView />
      {card && <ShareCardButton card={card} />}
      {canEdit && (
        <Button
          label="Edit my details"
          icon="pencil-outline"
          variant="text"
          onPress={() => navigation.navigate('EditProfile', undefined, { pop: true })}
        />
      )}
    </Screen>
  );
}

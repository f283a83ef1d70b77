import { useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { ProfileContext } from '../../context/AccountContext';
import { getCountryName } from '../../helpers/country.helper';
import Badge from '../Badge';
import Card from '../Card';
import ListRow from '../ListRow';
import Sheet from '../Sheet';
import HelplineList from './HelplineList';

interface Props {
  country: string;
  isEmergency: boolean;
  isOpen: boolean;
  onClose(): void;
}

export default function HelplineSheet({
  country,
  isEmergency,
  isOpen,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation();
  const isPatient = useContext(ProfileContext) !== undefined;

  function openScreen(route: 'Helplines' | 'SafetyPlan'): void {
    onClose();
    navigation.navigate(route);
  }

  return (
    <Sheet
      title={isEmergency ? 'Get help now' : 'Talk to someone'}
      isOpen={isOpen}
      onClose={onClose}
    >
      <Badge label={getCountryName(country)} icon="earth" />
      <HelplineList country={country} isEmergency={isEmergency}>
        <Card variant="rows">
          {isPatient && (
            <ListRow
              title="My safety plan"
              icon="shield-account-outline"
              onPress={() => openScreen('SafetyPlan')}
            />
          )}
          <ListRow title="Change country" icon="earth" onPress={() => openScreen('Helplines')} />
        </Card>
      </HelplineList>
    </Sheet>
  );
}

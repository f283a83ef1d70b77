import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import ListRow from '../ListRow';

export default function HelplinesRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="lifebuoy"
      title="Helplines"
      subtitle="Someone to talk to, for them or for you"
      onPress={() => navigation.navigate('Helplines')}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useProfile } from '../context/AccountContext';
import Button from './Button';
import CallButton from './CallButton';

/** Calls the patient's IBD team, or offers to add its number. */
export default function CallTeamButton(): ReactElement {
  const navigation = useNavigation();
  const { doctorPhone } = useProfile().data;
  if (doctorPhone) return <CallButton label="Call my IBD team" phone={doctorPhone} />;
  return (
    <Button
      label="Add my IBD team's number"
      icon="phone-plus"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );
}

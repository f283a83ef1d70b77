import type { ReactElement } from 'react';
import { HELPLINES_BY_COUNTRY } from '../../data/helplines';
import AppText from '../AppText';
import CallButton from '../CallButton';
import Card from '../Card';

export default function EmergencyCard({ country }: { country: string }): ReactElement {
  const numbers = HELPLINES_BY_COUNTRY[country]?.emergencyNumbers;
  return (
    <Card title="In danger right now?" gap="sm">
      <AppText color="muted">
        If anyone has taken something, is hurt or can't stay safe, call{' '}
        {numbers ? 'an ambulance' : 'the local emergency number'}.
      </AppText>
      {numbers?.map((number, index) => (
        <CallButton
          key={number}
          label={index === 0 ? `Call ambulance: ${number}` : `Or call ${number}`}
          phone={number}
          variant={index === 0 ? 'danger' : 'neutral'}
        />
      ))}
    </Card>
  );
}

import type { ReactElement } from 'react';
import type { CareSummary } from '../../../domain/caregiving/sharing';
import { EMERGENCY_GUIDE } from '../../data/emergencyGuide';
import AppText from '../AppText';
import Badge from '../Badge';
import BulletList from '../BulletList';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import EmergencyCallButton from '../Helplines/EmergencyCallButton';
import Screen from '../Screen/Screen';
import ContactCards from '../Sos/ContactCards';
import CareSummaryCard from './CareSummaryCard';
import HelplinesRow from './HelplinesRow';

/** Without a `summary` it is the bundled text alone, which needs no connection. */
export default function EmergencyGuide({ summary }: { summary?: CareSummary }): ReactElement {
  const { ambulance, sameDay, whileWaiting, whatToBring } = EMERGENCY_GUIDE;
  return (
    <Screen title="Emergency guide" footer={<EmergencyCallButton />}>
      {summary && <CareSummaryCard summary={summary} />}
      <Card>
        <Badge label="Call an ambulance now" tone="danger" icon="ambulance" isLarge />
        <BulletList items={ambulance} />
      </Card>
      <Card>
        <Badge label="Call their team today" tone="caution" icon="phone-alert-outline" isLarge />
        <BulletList items={sameDay} />
        <AppText color="muted">
          If the team is closed, use an out-of-hours service. Don't wait for the morning.
        </AppText>
      </Card>
      {summary && <ContactCards profile={summary} />}
      <Card title="While you wait" icon="hand-heart-outline">
        <BulletList items={whileWaiting} />
      </Card>
      <Card title="What to bring" icon="bag-personal-outline">
        <BulletList items={whatToBring} />
      </Card>
      <Card variant="rows">
        <HelplinesRow />
      </Card>
      <Disclaimer />
    </Screen>
  );
}

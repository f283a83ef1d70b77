import type { ReactElement } from 'react';
import type { CareSummary } from '../../../domain/caregiving/sharing';
import { TONES, type Tone } from '../../constants/tones';
import { EMERGENCY_GUIDE } from '../../data/emergencyGuide';
import AppText from '../AppText';
import BulletList from '../BulletList';
import Card from '../Card';
import Disclaimer from '../Disclaimer';
import EmergencyCallButton from '../Helplines/EmergencyCallButton';
import type { IconName } from '../Icon';
import IconDisc from '../IconDisc';
import Screen from '../Screen/Screen';
import ContactCards from '../Sos/ContactCards';
import Stack from '../Stack';
import CareSummaryCard from './CareSummaryCard';
import HelplinesRow from './HelplinesRow';

function UrgencyHeading({
  title,
  tone,
  icon,
}: {
  title: string;
  tone: Tone;
  icon: IconName;
}): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <Stack row gap="sm">
      <IconDisc name={icon} size={32} color={foreground} background={background} />
      <AppText variant="subheading" color={foreground} role="heading" fill>
        {title}
      </AppText>
    </Stack>
  );
}

/** Without a `summary` it is the bundled text alone, which needs no connection. */
export default function EmergencyGuide({ summary }: { summary?: CareSummary }): ReactElement {
  const { ambulance, sameDay, whileWaiting, whatToBring } = EMERGENCY_GUIDE;
  return (
    <Screen
      title={summary ? `Emergency guide for ${summary.displayName}` : 'Emergency guide'}
      footer={<EmergencyCallButton />}
    >
      {summary && <CareSummaryCard summary={summary} />}
      <Card>
        <UrgencyHeading title="Call an ambulance now" tone="danger" icon="ambulance" />
        <BulletList items={ambulance} />
      </Card>
      <Card>
        <UrgencyHeading title="Call their team today" tone="caution" icon="phone-alert-outline" />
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

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { URGENCY_PLAN } from '../../../domain/mind/breathing';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import CareDisclaimer from '../../components/Mind/CareDisclaimer';
import DailyAffirmation from '../../components/Mind/DailyAffirmation';
import MoodCalendar from '../../components/Mind/MoodCalendar';
import MoodPicker from '../../components/Mind/MoodPicker';
import Screen from '../../components/Screen/Screen';
import TileGrid from '../../components/TileGrid';
import { useHelplines } from '../../context/HelplineContext';
import type { Shortcut } from '../../navigation/navigation.type';
import { openRoute } from '../../navigation/navigationRef';

const TOOLS: Shortcut[] = [
  {
    route: 'ThoughtRecord',
    title: 'Reframe',
    description: 'Work through a thought, step by step',
    icon: 'thought-bubble-outline',
  },
  {
    route: 'ReframingChat',
    title: 'Talk it through',
    description: 'Find a fairer view with the AI',
    icon: 'chat-outline',
  },
  { route: 'Breathing', title: 'Breathe', description: 'One to ten quiet minutes', icon: 'waves' },
  {
    route: 'Affirmations',
    title: 'Affirmations',
    description: 'Honest words for life with IBD',
    icon: 'cards-outline',
  },
  {
    route: 'ThoughtJournal',
    title: 'Journal',
    description: 'Your reframes, kept private',
    icon: 'notebook-outline',
  },
  {
    route: 'SafetyPlan',
    title: 'Safety plan',
    description: 'Six steps for the worst moments',
    icon: 'shield-account-outline',
  },
];

export default function MindScreen(): ReactElement {
  const navigation = useNavigation();
  const { openSheet } = useHelplines();
  return (
    <Screen title="Mind" canPullToSync>
      <MoodPicker />
      <Card variant="rows">
        <ListRow
          title="Helplines"
          subtitle="Talk to a person now"
          icon="phone-outline"
          onPress={openSheet}
        />
        <ListRow
          title="One minute for urgency"
          subtitle="Silent, and starts straight away"
          icon="timer-sand"
          onPress={() => navigation.navigate('BreathingSession', URGENCY_PLAN)}
        />
      </Card>
      <DailyAffirmation />
      <TileGrid tiles={TOOLS} onPress={({ route }) => openRoute(route)} />
      <Card
        title="Mood and flares"
        accessory={
          <Button
            label="History"
            variant="text"
            accessibilityLabel="Mood history"
            onPress={() => navigation.navigate('MoodHistory')}
          />
        }
      >
        <MoodCalendar weekCount={1} />
      </Card>
      <CareDisclaimer />
    </Screen>
  );
}

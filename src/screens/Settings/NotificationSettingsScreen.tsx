import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DoseReminderSettings from '../../components/Medications/DoseReminderSettings';
import AffirmationReminder from '../../components/Mind/AffirmationReminder';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen/Screen';
import SectionHeading from '../../components/SectionHeading';
import ReminderCard from '../../components/Weight/ReminderCard';
import { SPACING } from '../../constants/theme';
import { useWeightPreferences } from '../../hooks/weight/useWeightPreferences';

export default function NotificationSettingsScreen(): ReactElement {
  const weightPreferences = useWeightPreferences();
  return (
    <Screen title="Notifications">
      <SectionHeading title="Medicines" />
      <DoseReminderSettings />
      <AppText variant="caption" color="muted">
        Each infusion appointment has its own reminder switch.
      </AppText>
      <SectionHeading title="Weight" />
      <QueryView query={weightPreferences}>
        {preferences => <ReminderCard preferences={preferences} />}
      </QueryView>
      <SectionHeading title="Affirmations" />
      <Card variant="rows" style={{ paddingBottom: SPACING.sm }}>
        <AffirmationReminder />
      </Card>
    </Screen>
  );
}

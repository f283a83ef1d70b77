import type { ReactElement } from 'react';
import { DEFAULT_REMINDER } from '../../../domain/weight/reminderSchedule';
import { SPACING } from '../../constants/theme';
import { useSaveWeightSettings } from '../../hooks/weight/useWeightPreferences';
import { useWeightReminder } from '../../hooks/weight/useWeightReminder';
import type { WeightPreferences } from '../../types/weight.type';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import ChoiceField from '../Form/ChoiceField';
import DateTimeField from '../Form/DateTimeField';
import SwitchField from '../Form/SwitchField';
import Stack from '../Stack';

const WEEKDAY_OPTIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'].map((label, index) => ({
  label,
  value: (index + 1) % 7,
}));

export default function ReminderCard({
  preferences,
}: {
  preferences: WeightPreferences;
}): ReactElement {
  const {
    isReminderEnabled = false,
    reminderWeekday,
    reminderTime,
  } = { ...DEFAULT_REMINDER, ...preferences };
  const reminder = useWeightReminder(isReminderEnabled);
  const saveSettings = useSaveWeightSettings();
  return (
    <Card variant="rows">
      <SwitchField
        icon="bell-outline"
        label="Weekly reminder"
        hint="Once a week is enough, unless your team asks for more"
        value={isReminderEnabled}
        onChange={reminder.setEnabled}
      />
      {isReminderEnabled && (
        <Stack style={{ paddingBottom: SPACING.md }}>
          {reminder.isBlocked && (
            <Banner
              tone="caution"
              message="Notifications are off for Evengut, so this reminder can't appear."
            >
              <Button
                label="Open phone settings"
                variant="neutral"
                onPress={reminder.openSystemSettings}
              />
            </Banner>
          )}
          <ChoiceField
            label="Day"
            options={WEEKDAY_OPTIONS}
            value={reminderWeekday}
            onChange={weekday => saveSettings({ reminderWeekday: weekday })}
          />
          <DateTimeField
            label="Time"
            mode="time"
            value={reminderTime}
            onChange={time => saveSettings({ reminderTime: time })}
          />
        </Stack>
      )}
    </Card>
  );
}

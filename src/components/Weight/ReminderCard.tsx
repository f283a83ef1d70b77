import type { ReactElement } from 'react';
import { DEFAULT_REMINDER } from '../../../domain/weight/reminderSchedule';
import { WEEKDAY_OPTIONS } from '../../constants/dailyCareOptions';
import { SPACING } from '../../constants/theme';
import { useSaveWeightSettings } from '../../hooks/weight/useWeightPreferences';
import type { WeightPreferences } from '../../types/weight.type';
import Card from '../Card';
import ChoiceField from '../Form/ChoiceField';
import DateTimeField from '../Form/DateTimeField';
import ReminderSwitch from '../Form/ReminderSwitch';
import Stack from '../Stack';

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
  const saveSettings = useSaveWeightSettings();
  return (
    <Card variant="rows">
      <ReminderSwitch
        label="Weekly reminder"
        hint="Once a week is enough, unless your team asks for more"
        value={isReminderEnabled}
        onChange={isEnabled => saveSettings({ isReminderEnabled: isEnabled })}
      />
      {isReminderEnabled && (
        <Stack style={{ paddingBottom: SPACING.md }}>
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

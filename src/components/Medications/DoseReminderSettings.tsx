import type { ReactElement } from 'react';
import {
  resolveReminderPreferences,
  type ReminderPreferences,
} from '../../../domain/doses/reminderPreferences';
import { useStore } from '../../context/AccountContext';
import { useToastOnError } from '../../hooks/useAction';
import { useRecord } from '../../hooks/useRecords';
import Card from '../Card';
import SwitchField from '../Form/SwitchField';
import QueryView from '../QueryView';
import ReminderPermissionNotice from './ReminderPermissionNotice';

/** A card of switches, followed by a notice when the phone blocks reminders. */
export default function DoseReminderSettings(): ReactElement {
  const store = useStore();
  const query = useRecord('preferences');
  const preferences = resolveReminderPreferences(query.data?.data);
  const savePreferences = useToastOnError((changes: Partial<ReminderPreferences>) =>
    store.upsert('preferences', changes),
  );
  return (
    <QueryView query={query}>
      {() => (
        <>
          <Card variant="rows">
            <SwitchField
              label="Dose reminders"
              hint="At each dose time, and two hours later if it isn't marked."
              icon="bell-outline"
              value={preferences.areDoseRemindersEnabled}
              onChange={areDoseRemindersEnabled => savePreferences({ areDoseRemindersEnabled })}
            />
            <SwitchField
              label="Medicine names in reminders"
              hint="Anyone who sees your lock screen could read them."
              icon="cellphone-lock"
              value={preferences.areDrugNamesOnLockScreen}
              onChange={areDrugNamesOnLockScreen => savePreferences({ areDrugNamesOnLockScreen })}
            />
          </Card>
          {preferences.areDoseRemindersEnabled && <ReminderPermissionNotice />}
        </>
      )}
    </QueryView>
  );
}

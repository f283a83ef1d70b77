import type { ReactElement } from 'react';
import { resolveReminderPreferences } from '../../../domain/doses/reminderPreferences';
import { useRecord } from '../../hooks/useRecords';
import ReminderPermissionNotice from './ReminderPermissionNotice';

/** The permission notice, unless the user has turned dose reminders off. */
export default function DosePermissionNotice(): ReactElement | null {
  const { data, isLoading } = useRecord('preferences');
  const { areDoseRemindersEnabled } = resolveReminderPreferences(data?.data);
  return !isLoading && areDoseRemindersEnabled ? <ReminderPermissionNotice /> : null;
}

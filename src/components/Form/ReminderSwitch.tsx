import type { ReactElement } from 'react';
import { useReminderPermissions } from '../../hooks/useReminderPermissions';
import type { FieldProps } from '../../types/option.type';
import NotificationsBlockedNotice from '../NotificationsBlockedNotice';
import SwitchField from './SwitchField';

interface Props extends FieldProps<boolean> {
  label: string;
  hint?: string;
}

/** Requests the notification permission when switched on, and says so while it is denied. */
export default function ReminderSwitch({ onChange, ...props }: Props): ReactElement {
  const permissions = useReminderPermissions();

  function handleChange(isEnabled: boolean): void {
    onChange(isEnabled);
    if (isEnabled) permissions.requestPermissions();
  }

  return (
    <>
      <SwitchField {...props} icon="bell-outline" onChange={handleChange} />
      {props.value && <NotificationsBlockedNotice permissions={permissions} />}
    </>
  );
}

import type { ReactElement } from 'react';
import { useObservable } from '../../../src/hooks/useObservable';
import { pageSettings } from '../pageSettings';
import { connectivity } from '../ports/connectivity';
import ClockControl from './ClockControl';
import DeliveredReminders from './DeliveredReminders';
import Inbox from './Inbox';
import TestLogins from './TestLogins';

export default function DevPanel(): ReactElement {
  const isOnline = useObservable(connectivity.isOnline);
  return (
    <aside id="panel" aria-label="Developer panel">
      <h2>Test logins</h2>
      <TestLogins />
      <h2>Connection</h2>
      <label>
        <input
          type="checkbox"
          checked={!isOnline}
          onChange={() => connectivity.isOnline.set(!isOnline)}
        />{' '}
        Airplane mode
      </label>
      <h2>AI</h2>
      {pageSettings.aiModel
        ? `Model: ${pageSettings.aiModel}`
        : 'The stand-in is answering with canned replies. No model is running.'}
      <h2>Clock</h2>
      <ClockControl />
      <h2>Reminders</h2>
      <DeliveredReminders />
      <h2>Mail inbox</h2>
      <Inbox />
    </aside>
  );
}

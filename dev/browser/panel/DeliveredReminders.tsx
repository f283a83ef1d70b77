import type { ReactElement } from 'react';
import { useObservable } from '../../../src/hooks/useObservable';
import { notifier } from '../ports/notifier';

export default function DeliveredReminders(): ReactElement {
  const delivered = useObservable(notifier.delivered);
  const scheduled = useObservable(notifier.scheduled);
  return (
    <div>
      {scheduled.length} scheduled, {delivered.length} fired
      {delivered.map(notification => (
        <article key={notification.id}>
          <b>{notification.body.title}</b>
          <div>{notification.body.text}</div>
          <button onClick={() => notifier.pressNotification(notification, 'pressed')}>Open</button>
          {notification.body.hasTakenAction && (
            <button onClick={() => notifier.pressNotification(notification, 'takenPressed')}>
              Taken
            </button>
          )}
        </article>
      ))}
    </div>
  );
}

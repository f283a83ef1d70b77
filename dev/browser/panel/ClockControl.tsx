import { useSyncExternalStore, type ReactElement } from 'react';
import { toLocalDateTime } from '../../../domain/time/localTime';
import { clock } from '../ports/clock';

const HOUR_MS = 3_600_000;

export default function ClockControl(): ReactElement {
  const minute = useSyncExternalStore(clock.subscribe, () =>
    toLocalDateTime(clock.now()).slice(0, 16),
  );
  return (
    <div>
      <input
        aria-label="Clock"
        type="datetime-local"
        value={minute}
        onChange={({ target }) => target.value && clock.setTime(target.value)}
      />
      <br />
      <button onClick={() => clock.setTime(clock.now().getTime() + HOUR_MS)}>+1 hour</button>
      <button onClick={() => clock.setTime(clock.now().getTime() + 24 * HOUR_MS)}>+1 day</button>
      <button onClick={() => clock.setTime(Date.now())}>Real time</button>
    </div>
  );
}

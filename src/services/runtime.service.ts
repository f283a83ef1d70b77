import { AppState } from 'react-native';
import { Observable } from '../helpers/observable.helper';
import type { Ports } from '../ports';
import type { NotificationEvent } from '../ports/notifier';
import { Session } from './session.service';

/** The app's state outside React, so that notification events work with no UI mounted. */
export class Runtime {
  readonly session: Session;
  readonly isOnline = new Observable(true);
  /** The route of a tapped notification, until the navigator has opened it. */
  readonly requestedRoute = new Observable<string | undefined>(undefined);
  /** Hermes caches the UTC offset for the life of the process, which may start in the background. */
  readonly zoneAtStart: { timeZone: string; offsetMinutes: number };
  private sessionRestored: Promise<void>;

  constructor(readonly ports: Ports) {
    this.zoneAtStart = {
      timeZone: ports.locale.getTimeZone(),
      offsetMinutes: ports.clock.now().getTimezoneOffset(),
    };
    this.session = new Session(ports);
    this.sessionRestored = this.session.restore();
    ports.notifier.setEventHandler(event => this.handleNotificationEvent(event));
    ports.connectivity.subscribe(isOnline => this.isOnline.set(isOnline));
    this.isOnline.subscribe(isOnline => {
      if (isOnline) this.session.getAccount()?.sync.syncNow();
    });
    AppState.addEventListener('change', appState => {
      if (appState === 'active') this.handleForeground();
    });
  }

  // A process that starts before the phone's first unlock finds the keychain unavailable.
  private retryFailedRestore(): void {
    if (this.session.state.get().status === 'unavailable')
      this.sessionRestored = this.session.restore();
  }

  private handleForeground(): void {
    this.retryFailedRestore();
    // A restore does all of this itself.
    if (this.session.state.get().status === 'loading') return;
    this.session.getAccount()?.handleForeground();
    this.session.checkSignedOutAccounts();
  }

  private async handleNotificationEvent(event: NotificationEvent): Promise<void> {
    this.retryFailedRestore();
    await this.sessionRestored;
    if (event.type === 'pressed') this.requestedRoute.set(event.data.route);
    try {
      await this.session.getAccount()?.reminders.handleEvent(event);
    } catch (error) {
      this.ports.crashReporter.report(error);
    }
  }
}

const runtimeByPorts = new WeakMap<Ports, Runtime>();

/** Returns the single runtime for `ports`, starting it on the first call. */
export function startRuntime(ports: Ports): Runtime {
  const runtime = runtimeByPorts.get(ports) ?? new Runtime(ports);
  runtimeByPorts.set(ports, runtime);
  return runtime;
}

import { Observable } from '../../../src/helpers/observable.helper';

/** An observable that survives a page reload, as phone settings survive an app restart. */
export function createPersistedValue<Value>(name: string, initialValue: Value): Observable<Value> {
  const storedJson = localStorage.getItem(name);
  const observable = new Observable<Value>(
    storedJson === null ? initialValue : JSON.parse(storedJson),
  );
  observable.subscribe(value => localStorage.setItem(name, JSON.stringify(value)));
  return observable;
}

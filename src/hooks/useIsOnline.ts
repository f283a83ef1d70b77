import { useRuntime } from '../context/RuntimeContext';
import { useObservable } from './useObservable';

export function useIsOnline(): boolean {
  return useObservable(useRuntime().isOnline);
}

import type { FlareStatus } from '../../domain/records/kinds/profile';
import { useStore } from '../context/AccountContext';
import { usePorts } from '../context/RuntimeContext';
import { saveFlareStatus } from '../services/flareStatus.service';
import { useToastOnError } from './useAction';

export function useSetFlareStatus(): (flareStatus: FlareStatus) => Promise<void> {
  const store = useStore();
  const { clock } = usePorts();
  return useToastOnError(flareStatus => saveFlareStatus(store, flareStatus, clock.now()));
}

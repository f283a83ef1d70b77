import type { Ports } from '../ports';
import type { Runtime } from '../services/runtime.service';
import { createRequiredContext } from './createRequiredContext';

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');

export function usePorts(): Ports {
  return useRuntime().ports;
}

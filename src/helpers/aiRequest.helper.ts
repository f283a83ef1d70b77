import type { HealthContext } from '../../domain/contracts/food';
import { DisplayableError } from '../../domain/errors';

/** Throws while `context` is not loaded, so that no request is sent without allergies and medicines. */
export function requireContext<Context extends HealthContext>(
  context: Context | undefined,
): Context {
  if (context) return context;
  throw new DisplayableError(
    'The health context is not loaded',
    "Your health details haven't loaded yet. Please try again.",
  );
}

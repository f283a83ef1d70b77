import { z } from 'zod';

/** Most serious first. */
export const concernSchema = z.enum(['crisis', 'urgent', 'dosing', 'diagnosis', 'none']);

export const screeningSchema = z.object({
  concern: concernSchema,
  /** Set for `crisis` and `urgent`. `now` means that the emergency number comes first. */
  urgency: z.enum(['now', 'today']).optional(),
});

export type Screening = z.infer<typeof screeningSchema>;

/** True when the person needs a helpline or a clinician before anything else. */
export function isDangerous({ concern }: Screening): boolean {
  return concern === 'crisis' || concern === 'urgent';
}

export function getMostSerious(first: Screening, second: Screening = first): Screening {
  if (first.concern === second.concern) return second.urgency === 'now' ? second : first;
  const { options } = concernSchema;
  return options.indexOf(second.concern) < options.indexOf(first.concern) ? second : first;
}

import type { z } from 'zod';
import { travelGuideSchema } from '../records/kinds/aiModules';

export const tripSchema = travelGuideSchema
  .pick({ destination: true, startDate: true, endDate: true })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: "The return date can't be before you leave.",
  });

export type Trip = z.infer<typeof tripSchema>;

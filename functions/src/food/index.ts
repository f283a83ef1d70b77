import { defineAiCallable } from '../ai/aiCallable';
import { rateFoodTask } from './rateFoodTask';

export const rateFood = defineAiCallable(rateFoodTask);

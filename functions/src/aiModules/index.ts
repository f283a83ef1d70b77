import { defineAiCallable } from '../ai/aiCallable';
import { analyseMenuTask } from './analyseMenuTask';
import { createMealPlanTask } from './createMealPlanTask';
import { createTravelGuideTask } from './createTravelGuideTask';
import { explainReportTask } from './explainReportTask';
import { suggestRestaurantsTask } from './suggestRestaurantsTask';

export const analyseMenu = defineAiCallable(analyseMenuTask);
export const createMealPlan = defineAiCallable(createMealPlanTask);
export const createTravelGuide = defineAiCallable(createTravelGuideTask);
export const explainReport = defineAiCallable(explainReportTask);
export const suggestRestaurants = defineAiCallable(suggestRestaurantsTask);

export { listSwaps, rateFoodGroup } from './browse';
export type { FoodGroup } from './catalogue/food.type';
export type { FoodContext, FoodEstimate, RatedItem } from './estimate.type';
export { estimateFood } from './estimateFood';
export { applyModelOpinion, estimateDish } from './modelOpinion';
export { capitaliseText, truncateText } from './displayText';
export { suggestFoods } from './suggestions';

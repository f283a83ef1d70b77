import type { FeatureNavigation } from '../navigation.type';

export type DailyCareParamList = Record<never, undefined>;

export const dailyCareNavigation: FeatureNavigation = {};

import type { FeatureNavigation } from '../navigation.type';

export type CaregivingParamList = Record<never, undefined>;

export const caregivingNavigation: FeatureNavigation = {};

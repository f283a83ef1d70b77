import type { FeatureNavigation } from '../navigation.type';

export type AiModulesParamList = Record<never, undefined>;

export const aiModulesNavigation: FeatureNavigation = {};

import type { FeatureNavigation } from '../navigation.type';

export type LibraryParamList = Record<never, undefined>;

export const libraryNavigation: FeatureNavigation = {};

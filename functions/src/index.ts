export * from './account';
export * from './aiModules';
export * from './assistant';
export * from './caregiving';
export * from './food';
export * from './medicines';
export * from './signIn';

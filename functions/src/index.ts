export * from './assistant';
export * from './food';
export * from './signIn';

export * from './food';
export * from './signIn';

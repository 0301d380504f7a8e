export * from './endpoints';
export * from './operations';

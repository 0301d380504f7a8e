export * from './checks';
export * from './endpoints';
